import {AppError} from '../utils/errors';

/** A body without a `code` comes from a proxy or a captive portal, so the API was not reached. */
export function createResponseError(status, body) {
  if (!body?.code) {
    return new AppError('server_unreachable', {
      detail: `status=${status} has no error code`,
    });
  }
  return new AppError(body.code, {detail: body.detail, status});
}

export function createNetworkError(cause) {
  return new AppError('server_unreachable', {detail: cause.message});
}
