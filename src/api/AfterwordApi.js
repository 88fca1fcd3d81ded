import {createCredentials} from './credentials';
import {connectEventSocket} from './event_socket';
import {createHttpClient} from './http_client';
import {uploadFile} from './upload';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getRunEndpoint({kind, briefId, taskId}) {
  if (kind === 'create') {
    return {path: '/briefs'};
  }
  if (kind === 'plan' && !briefId) {
    return {path: '/tasks/{id}/plan', id: taskId};
  }
  return {path: `/briefs/{id}/${kind}`, id: briefId};
}

/** One function per server operation. Each rejects with an AppError. */
export function createApi(services) {
  const {apiUrl, fetch, files, keychain} = services;
  const credentials = createCredentials(keychain);
  const {sendRequest, sendAuthenticatedRequest, runAuthenticated} =
    createHttpClient({apiUrl, fetch, credentials});
  const callEndpoint = (method, path, {id, query, body} = {}) =>
    sendAuthenticatedRequest(method, path, {params: {path: {id}, query}, body});

  return {
    credentials,

    requestCode: email => sendRequest('post', '/auth/code', {body: {email}}),
    verifyCode: (email, code) =>
      sendRequest('post', '/auth/verify', {
        body: {email, code},
        headers: credentials.getGuestHeaders(),
      }),
    revokeToken: refreshToken =>
      sendRequest('post', '/auth/sign-out', {body: {refreshToken}}),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => callEndpoint('get', '/account'),
    deleteAccount: () => callEndpoint('delete', '/account'),
    /** @returns {Promise<Schemas['Account']>} */
    putSettings: body => callEndpoint('put', '/account/settings', {body}),
    /** @returns {Promise<Schemas['Account']>} */
    submitPurchase: body => callEndpoint('post', '/billing/receipts', {body}),
    getLanguages: () => callEndpoint('get', '/languages'),

    getChanges: since => callEndpoint('get', '/sync', {query: {since}}),
    /** @returns {Promise<Schemas['Brief']>} */
    putBrief: (id, body) => callEndpoint('put', '/briefs/{id}', {id, body}),
    deleteBrief: (id, sessionIds) =>
      callEndpoint('delete', '/briefs/{id}', {
        id,
        query: {sessionIds: sessionIds.join(',')},
      }),
    /** @returns {Promise<Schemas['Task']>} */
    putTask: (id, body) => callEndpoint('put', '/tasks/{id}', {id, body}),
    deleteTask: id => callEndpoint('delete', '/tasks/{id}', {id}),
    /** @returns {Promise<Schemas['Transcript']>} */
    getTranscript: id => callEndpoint('get', '/sessions/{id}/transcript', {id}),

    /** @returns {Promise<Schemas['Job']>} */
    startJob(run, body) {
      const {path, id} = getRunEndpoint(run);
      return callEndpoint('post', path, {id, body: {...body, jobId: run.id}});
    },
    getJob: id => callEndpoint('get', '/jobs/{id}', {id}),
    confirmReceipt: jobIds =>
      callEndpoint('post', '/guest/receipt', {body: {jobIds}}),

    uploadFile: options =>
      runAuthenticated(headers => uploadFile(services, {...options, headers})),
    downloadAudio: (sessionId, {fileName, onProgress}) =>
      runAuthenticated(headers =>
        files.downloadFile({
          url: `${apiUrl}/sessions/${sessionId}/audio`,
          headers,
          fileName,
          onProgress,
        }),
      ),
    connectEvents: onEvent =>
      connectEventSocket(services, {credentials, onEvent}),
  };
}
