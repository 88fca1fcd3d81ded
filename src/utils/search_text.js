const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^ -~]/;

/** Folds case and accents, so that "cafe" matches "Café". */
export function normalizeSearchText(text) {
  // Hermes normalizes through a call to the platform, which is slow on Android.
  const decomposedText = NON_ASCII.test(text) ? text.normalize('NFD') : text;
  return decomposedText.replace(COMBINING_ACCENTS, '').toLowerCase().trim();
}

function normalizeCharacters(text) {
  return [...text].map(character =>
    /\s/.test(character) ? ' ' : normalizeSearchText(character),
  );
}

/** Returns each occurrence of `query` in `text` as `{start, end}`, in code points of `text`. */
export function findMatchRanges(text, query) {
  const searchText = normalizeCharacters(query.trim()).join('');
  const characters = normalizeCharacters(text);
  const normalizedText = characters.join('');
  // Normalizing changes lengths, so each normalized code unit is mapped to its source offset.
  const offsets = characters.flatMap((character, offset) =>
    Array(character.length).fill(offset),
  );
  const ranges = [];
  let index = searchText === '' ? -1 : normalizedText.indexOf(searchText);
  while (index !== -1) {
    const endIndex = index + searchText.length;
    ranges.push({start: offsets[index], end: offsets[endIndex - 1] + 1});
    index = normalizedText.indexOf(searchText, endIndex);
  }
  return ranges;
}
