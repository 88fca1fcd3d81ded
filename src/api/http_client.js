import createClient from 'openapi-fetch';
import {createNetworkError, createResponseError} from './response_errors';

const REQUEST_TIMEOUT_MS = 30000;

/** Sends JSON requests, and rejects with an AppError. An expired access token is refreshed once. */
export function createHttpClient({apiUrl, fetch, credentials}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({baseUrl: apiUrl, fetch});
  let pendingRefresh = null;

  async function sendRequest(method, path, options) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const {data, error, response} = await client
      .request(method, path, {...options, signal: controller.signal})
      .catch(cause => Promise.reject(createNetworkError(cause)))
      .finally(() => clearTimeout(timeoutId));
    if (!response.ok) {
      throw createResponseError(response.status, error);
    }
    return data;
  }

  async function refreshTokens() {
    const refreshToken = credentials.getRefreshToken();
    const tokens = await sendRequest('post', '/auth/refresh', {
      body: {refreshToken},
    });
    const isStillSignedIn = credentials.getRefreshToken() === refreshToken;
    if (isStillSignedIn) {
      await credentials.saveTokens(tokens);
    }
  }

  /** Runs `operation(headers)`, and again with new tokens if it rejects with status 401. */
  async function runAuthenticated(operation) {
    try {
      return await operation(credentials.getHeaders());
    } catch (error) {
      if (error.status !== 401 || !credentials.getRefreshToken()) {
        throw error;
      }
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return operation(credentials.getHeaders());
  }

  return {
    sendRequest,
    runAuthenticated,
    sendAuthenticatedRequest: (method, path, options) =>
      runAuthenticated(headers =>
        sendRequest(method, path, {...options, headers}),
      ),
  };
}
