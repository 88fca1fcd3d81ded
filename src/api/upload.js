import {Upload} from 'tus-js-client';
import {AppError} from '../utils/errors';
import {createNetworkError, createResponseError} from './response_errors';

// The server buffers each request whole, and the phone holds one chunk in memory.
const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;
// XMLHttpRequest reports no error when a link drops silently.
const STALL_TIMEOUT_MS = 60000;
// After an offset conflict, tus reads the server's offset and goes on from there.
const CONFLICT_RETRY_DELAYS_MS = [0, 1000, 3000];

/** tus-js-client's own reader loads the whole file on Android. */
function createChunkReader(files) {
  return {
    openFile: async ({fileName, sizeBytes}) => ({
      size: sizeBytes,
      slice: async (start, end) => ({
        value: await files.readChunk(fileName, start, end),
        done: end >= sizeBytes,
      }),
      close() {},
    }),
  };
}

function convertUploadError(error) {
  const response = error.originalResponse;
  if (!response) {
    return createNetworkError(error);
  }
  const status = response.getStatus();
  if (error.originalRequest.getMethod() === 'HEAD') {
    return new AppError('server_unreachable', {detail: error.message, status});
  }
  const isJson = response.getHeader('Content-Type')?.includes('json');
  return createResponseError(
    status,
    isJson ? JSON.parse(response.getBody()) : null,
  );
}

/**
 * Uploads `file` over tus. With a `mediaKey` it resumes from the server's offset; without one it
 * creates an upload and reports its key to `onCreate`, so that the caller can store it.
 */
export function uploadFile(
  {apiUrl, files},
  {file, mediaKey, metadata, headers, signal, onCreate, onProgress},
) {
  let stallTimeoutId;

  return new Promise((resolve, reject) => {
    // With an endpoint, tus would restart from zero whenever the offset request fails.
    const destination = mediaKey
      ? {uploadUrl: `${apiUrl}/uploads/${mediaKey}`}
      : {
          endpoint: `${apiUrl}/uploads`,
          onUploadUrlAvailable: () => onCreate(upload.url.split('/').pop()),
        };
    const upload = new Upload(file, {
      ...destination,
      headers,
      metadata: {...metadata, fileType: file.fileType},
      chunkSize: CHUNK_SIZE_BYTES,
      fileReader: createChunkReader(files),
      fingerprint: async () => null,
      retryDelays: CONFLICT_RETRY_DELAYS_MS,
      onShouldRetry: error => error.originalResponse?.getStatus() === 409,
      onProgress: (sentBytes, totalBytes) => {
        restartStallTimer();
        onProgress?.(sentBytes / totalBytes);
      },
      onSuccess: () => resolve(),
      onError: error => reject(convertUploadError(error)),
    });

    function abortUpload(code) {
      upload.abort();
      reject(new AppError(code));
    }

    function restartStallTimer() {
      clearTimeout(stallTimeoutId);
      stallTimeoutId = setTimeout(
        () => abortUpload('server_unreachable'),
        STALL_TIMEOUT_MS,
      );
    }

    if (signal.aborted) {
      abortUpload('cancelled');
      return;
    }
    signal.addEventListener('abort', () => abortUpload('cancelled'));
    restartStallTimer();
    upload.start();
  }).finally(() => clearTimeout(stallTimeoutId));
}
