export const CODE_LENGTH = 6;

// The number pad of an Arabic or Persian keyboard types these. Each range starts at a multiple of 16.
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Catches typing mistakes only. The server validates the address. */
export function isPlausibleEmail(email) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim());
}

/** Returns the ASCII digits of a typed or pasted code, such as "123456" for "123 456". */
export function normalizeCode(text) {
  return text
    .replace(ARABIC_INDIC_DIGIT, digit => digit.codePointAt(0) % 16)
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);
}
