const searchParams = new URLSearchParams(window.location.search);

/** Reads an option from the address that the preview was opened with. */
export function getPreviewOption(name) {
  return searchParams.get(name) ?? undefined;
}
