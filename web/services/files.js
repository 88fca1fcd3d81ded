import {createDownloadError} from '../../src/utils/download_error';
import {
  deleteBlob,
  listFileNames,
  readBlob,
  readExistingBlob,
  writeBlob,
} from './blob_store';

function createProgressStream(totalBytes, onProgress) {
  let receivedBytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      if (totalBytes > 0) {
        onProgress?.(receivedBytes / totalBytes);
      }
      controller.enqueue(chunk);
    },
  });
}

export const files = {
  deleteFile: deleteBlob,
  listFiles: listFileNames,

  async getSize(fileName) {
    const blob = await readBlob(fileName);
    return blob?.size ?? null;
  },

  async getFreeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },

  async readChunk(fileName, start, end) {
    const blob = await readExistingBlob(fileName);
    return blob.slice(start, end);
  },

  async downloadFile({url, headers, fileName, onProgress}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw createDownloadError(fileName, response.status);
    }
    const totalBytes = Number(response.headers.get('Content-Length'));
    const body = response.body.pipeThrough(
      createProgressStream(totalBytes, onProgress),
    );
    await writeBlob(fileName, await new Response(body, response).blob());
  },
};
