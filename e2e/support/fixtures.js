const {expect, test: baseTest} = require('@playwright/test');
const {connectAccount} = require('./account');
const {createEmailAddress} = require('./mail');

const test = baseTest.extend({
  /** The phone app, opened as a new guest. An uncaught exception in it fails the test. */
  page: async ({page}, runTest) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await page.goto('/');
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A new free account. The app is not signed in to it. */
  account: async ({request}, runTest) => {
    await runTest(await connectAccount(request, createEmailAddress()));
  },
});

module.exports = {expect, test};
