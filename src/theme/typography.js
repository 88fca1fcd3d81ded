const SERIF_MEDIUM = 'Newsreader-Medium';
const SERIF_REGULAR = 'Newsreader-Regular';

export const typography = {
  display: {
    fontFamily: SERIF_MEDIUM,
    fontSize: 36,
    lineHeight: 42,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: SERIF_MEDIUM,
    fontSize: 28,
    lineHeight: 33,
    letterSpacing: -0.3,
  },
  subtitle: {fontFamily: SERIF_MEDIUM, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: SERIF_MEDIUM, fontSize: 20, lineHeight: 26},
  quote: {fontFamily: SERIF_REGULAR, fontSize: 19, lineHeight: 26},
  body: {fontSize: 16, lineHeight: 23},
  bodyStrong: {fontSize: 16, lineHeight: 23, fontWeight: '600'},
  callout: {fontSize: 14, lineHeight: 20},
  calloutStrong: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  timer: {
    fontSize: 68,
    lineHeight: 80,
    fontWeight: '300',
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
};

// Newsreader covers Latin with its diacritics, general punctuation and currency signs.
const UNSUPPORTED_SERIF_CHARACTER = /[^\s -\u036f\u1e00-\u1eff\u2000-\u2122]/;

// System fonts look larger than Newsreader at one size, and Indic, Thai and Arabic marks need taller lines.
const FALLBACK_SIZE_RATIO = 0.88;
const FALLBACK_LINE_HEIGHT_RATIO = 1.45;

/** Returns the style of `variant`, in the system font when Newsreader cannot set `text`. */
export function getTypeStyle(variant, text) {
  const style = typography[variant];
  if (!style.fontFamily || !UNSUPPORTED_SERIF_CHARACTER.test(text)) {
    return style;
  }
  const fontSize = Math.round(style.fontSize * FALLBACK_SIZE_RATIO);
  return {
    fontSize,
    lineHeight: Math.round(fontSize * FALLBACK_LINE_HEIGHT_RATIO),
    fontWeight: style.fontFamily === SERIF_MEDIUM ? '600' : '400',
  };
}
