import * as fs from '@dr.pogodin/react-native-fs';
import {createDownloadError} from '../utils/download_error';

// iOS moves the app's container on update, so records hold names, not paths.
const MEDIA_DIRECTORY = `${fs.DocumentDirectoryPath}/media`;
const PROGRESS_INTERVAL_MS = 200;
const HTTP_OK = 200;

export function getFilePath(fileName) {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

/** Holds the parts of an iOS recording that are not joined to `fileName` yet. */
export function getPartsDirectory(fileName) {
  return `${getFilePath(fileName)}.parts`;
}

/** Returns the path of `fileName` once its directory exists. */
export async function prepareFilePath(fileName) {
  // The records are not in iCloud backups, so restored audio would belong to no brief.
  await fs.mkdir(MEDIA_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  return getFilePath(fileName);
}

export async function getPathSize(path) {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

export async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

function downloadToPath(path, {url, headers, onProgress}) {
  return new Promise((resolve, reject) => {
    const {promise} = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({bytesWritten, contentLength}) {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // When the link drops, iOS calls this and leaves `promise` pending.
      resumable: () =>
        reject(new Error(`Download to path=${path} was interrupted`)),
    });
    promise.then(resolve, reject);
  });
}

export const files = {
  getSize: fileName => getPathSize(getFilePath(fileName)),

  async deleteFile(fileName) {
    await deletePath(getPartsDirectory(fileName));
    await deletePath(getFilePath(fileName));
  },

  listFiles: async () =>
    (await fs.exists(MEDIA_DIRECTORY)) ? fs.readdir(MEDIA_DIRECTORY) : [],

  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,

  // XMLHttpRequest hands a binary body to the native side as `{base64}`.
  // Passing that form saves decoding and encoding megabytes on the JS thread.
  async readChunk(fileName, start, end) {
    const path = getFilePath(fileName);
    const size = Math.min(end, (await fs.stat(path)).size) - start;
    // A length of 0 would read to the end on iOS.
    const base64 = size > 0 ? await fs.read(path, size, start, 'base64') : '';
    return {base64, size};
  },

  async downloadFile({fileName, ...request}) {
    const partialPath = `${fs.CachesDirectoryPath}/${fileName}.partial`;
    try {
      const {statusCode: status} = await downloadToPath(partialPath, request);
      if (status !== HTTP_OK) {
        throw createDownloadError(fileName, status);
      }
      await fs.moveFile(partialPath, await prepareFilePath(fileName));
    } finally {
      await deletePath(partialPath);
    }
  },
};
