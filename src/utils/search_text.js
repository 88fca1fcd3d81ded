const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Folds case and accents, so that "cafe" matches "Café". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .trim();
}
