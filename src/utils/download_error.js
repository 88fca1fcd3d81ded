/** The API client refreshes its tokens when the error's `status` is 401. */
export function createDownloadError(fileName, status) {
  const message = `Download of fileName=${fileName} returned status=${status}`;
  return Object.assign(new Error(message), {status});
}
