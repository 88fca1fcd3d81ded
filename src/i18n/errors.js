import i18next from 'i18next';

// Codes that mean the same to a user share one message.
const SHARED_MESSAGE_CODES = {
  deleted: 'not_found',
  invalid_request: 'unexpected',
  method_not_allowed: 'unexpected',
  offset_mismatch: 'upload_missing',
  range_not_satisfiable: 'audio_missing',
  server_error: 'processing_failed',
  unsupported_tus_version: 'unexpected',
};

export function getErrorKey(errorCode) {
  return `errors.${SHARED_MESSAGE_CODES[errorCode] ?? errorCode}`;
}

/** Returns the message for an error code. A code from a newer server gets a generic one. */
export function getErrorMessage(errorCode) {
  return i18next.t([getErrorKey(errorCode), 'errors.unexpected']);
}
