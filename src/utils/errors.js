/** An expected failure. Screens translate `code` as `errors.CODE`. */
export class AppError extends Error {
  constructor(code, {detail = code, status = null} = {}) {
    super(detail);
    this.name = 'AppError';
    this.code = code;
    this.status = status;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Whether the same request can succeed later without being changed. */
export function isTransientError(error) {
  return (
    error.code === 'server_unreachable' ||
    error.code === 'device_storage_full' ||
    error.status === 401 ||
    error.status === 429 ||
    error.status >= 500
  );
}

export function isMissingRecordError(error) {
  return error.status === 404 || error.status === 410;
}
