const AVATAR_COLORS = [
  '#B4532A',
  '#26704F',
  '#7A4AA8',
  '#1F6E8C',
  '#A23B6B',
  '#7A6414',
];
const HASH_MULTIPLIER = 6669;
const HASH_MODULUS = 65521;

/** Derives the colour from `name` alone, so a person keeps it on every screen and device. */
export function getAvatarColor(name) {
  const hash = [...name.trim().toLowerCase()].reduce(
    (value, character) =>
      (value * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}
