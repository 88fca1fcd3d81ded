const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');
const {readSignInCode} = require('./mail');
const {apiUrl} = require('./settings');

/** Signs in over HTTP, to set up an account and to read what the server holds for it. */
async function connectAccount(request, email) {
  const headers = {};

  async function sendRequest(method, path, data) {
    const response = await request.fetch(`${apiUrl}${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }

  /** Uses one run on a plan for a new manual task. */
  async function spendRun() {
    const taskPath = `/tasks/${randomUUID()}`;
    const jobId = randomUUID();
    const updatedAt = new Date().toISOString();
    await sendRequest('PUT', taskPath, {text: 'Book the venue', updatedAt});
    await sendRequest('POST', `${taskPath}/plan`, {
      jobId,
      outputLanguage: 'en',
      today: updatedAt.slice(0, 10),
    });
    await expect
      .poll(async () => (await sendRequest('GET', `/jobs/${jobId}`)).job.status)
      .toBe('ready');
  }

  await sendRequest('POST', '/auth/code', {email});
  const {accessToken} = await sendRequest('POST', '/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  headers.Authorization = `Bearer ${accessToken}`;

  return {email, spendRun, fetchRecords: () => sendRequest('GET', '/sync')};
}

module.exports = {connectAccount};
