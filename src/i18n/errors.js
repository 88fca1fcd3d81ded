import i18next from 'i18next';

/** Returns the message for an error code. A code from a newer server gets a generic one. */
export function getErrorMessage(errorCode) {
  return i18next.t([`errors.${errorCode}`, 'errors.unexpected']);
}
