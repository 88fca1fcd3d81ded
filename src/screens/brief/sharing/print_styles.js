import {palettes} from '../../../theme';

const colors = palettes.light;
const SERIF_FONTS = 'Newsreader, Georgia, serif';
const BODY_FONTS = "-apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif";

// The font's three sources are the iOS app's, the web app's and the Android app's.
export const PRINT_STYLES = `
@font-face {
  font-family: Newsreader;
  font-display: swap;
  src: local('Newsreader-Medium'), url('/fonts/Newsreader-Medium.ttf'),
    url('file:///android_asset/fonts/Newsreader-Medium.ttf');
}
@page {
  margin: 16mm;
  @bottom-center { content: counter(page); color: ${colors.textSecondary}; font: 8.5pt ${BODY_FONTS}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text};
  font: 10.5pt/1.55 ${BODY_FONTS};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { margin-bottom: 4pt; font: 500 28pt/1.25 ${SERIF_FONTS}; }
/* The padding keeps the marks above Arabic and Indic letters off the previous page. */
h2 { margin: 12pt 0 5pt; padding-top: 8pt; font: 500 16pt/1.35 ${SERIF_FONTS}; break-after: avoid; }
header p, small, th, footer { color: ${colors.textSecondary}; }
header::after {
  content: ''; display: block; width: 48pt; height: 5pt; margin-top: 12pt;
  border-radius: 2pt; background: ${colors.highlightStrong};
}
.summary { font-size: 11.5pt; }
ul { list-style: none; }
li, tr { break-inside: avoid; }
li, td:first-child { padding-inline-start: 18pt; }
li { padding-block: 2pt; }
li::before, td:first-child::before { display: inline-block; width: 10pt; margin-inline: -18pt 8pt; text-align: center; }
li::before { content: '•'; color: ${colors.textSecondary}; }
.decisions li::before { content: '✓'; color: ${colors.success}; }
.keyNumbers li {
  display: inline-block; width: 32%; margin-inline-end: 1.3%; margin-bottom: 6pt; padding: 8pt 10pt;
  border-radius: 8pt; background: ${colors.background};
  font: 500 15pt/1.35 ${SERIF_FONTS}; vertical-align: top;
}
.keyNumbers li::before { content: none; }
small { display: block; margin-bottom: 2pt; font: 9pt/1.4 ${BODY_FONTS}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td {
  padding-block: 6pt; padding-inline-end: 10pt; border-bottom: 0.75pt solid ${colors.border};
  text-align: start; vertical-align: top;
}
th { font-size: 9pt; font-weight: 600; }
th:first-child { width: 58%; }
td:first-child::before {
  content: ''; box-sizing: border-box; height: 10pt; vertical-align: middle;
  border: 0.75pt solid ${colors.textSecondary}; border-radius: 3pt; font-size: 7pt; line-height: 8.5pt;
}
.done { color: ${colors.textSecondary}; }
.done td:first-child::before {
  content: '✓'; border-color: ${colors.accent}; background: ${colors.accent}; color: ${colors.onAccent};
}
footer { margin-top: 22pt; font-size: 8.5pt; break-before: avoid; }
`;
