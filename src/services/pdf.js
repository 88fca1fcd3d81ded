import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {getCountry} from 'react-native-localize';
import {deletePath} from './files';

// On Android, react-native-share can only serve the app's cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

// Sizes are in points.
const A4 = {width: 595, height: 842};
const LETTER = {width: 612, height: 792};
const LETTER_COUNTRIES = ['CA', 'MX', 'US'];
// Android takes the margin and the colours from the page's CSS.
const IOS_OPTIONS = {
  padding: 44,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%.]+/g;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;

function buildFileName(title) {
  const characters = [...title.replace(RESERVED_CHARACTERS, ' ')];
  const name = characters.slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${name || 'Afterword'}.pdf`;
}

/** Returns the path of a PDF named after `title`. It replaces the previous one. */
export async function writePdf({title, html}) {
  const pageSize = LETTER_COUNTRIES.includes(getCountry()) ? LETTER : A4;
  // The `fileName` option is unused because Android appends random digits to it.
  const {filePath} = await generatePDF({html, ...pageSize, ...IOS_OPTIONS});
  const exportPath = `${EXPORT_DIRECTORY}/${buildFileName(title)}`;
  await deletePath(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  await moveFile(filePath, exportPath);
  return exportPath;
}
