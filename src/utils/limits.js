// The server enforces the same limits; checking them here gives an answer before any upload.
const MEBIBYTE = 1024 * 1024;

export const MAX_RECORDING_MS = 3 * 60 * 60 * 1000;
export const MAX_PHOTO_COUNT = 20;

export const FILE_LIMITS = {
  audio: {
    fileTypes: ['m4a', 'mp3', 'wav', 'webm', 'aac', 'caf'],
    maxBytes: 500 * MEBIBYTE,
  },
  document: {fileTypes: ['pdf', 'docx', 'txt'], maxBytes: 25 * MEBIBYTE},
};

export const MAX_TEXT_LENGTHS = {
  title: 200,
  task: 500,
  name: 100,
  line: 2000,
  question: 1000,
};
