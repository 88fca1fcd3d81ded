const path = require('node:path');
const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./e2e/support/browser');
const {
  apiUrl,
  companionUrl,
  outputDirectory,
  previewUrl,
} = require('./e2e/support/settings');

const SECOND = 1000;
const MINUTE = 60 * SECOND;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(outputDirectory, 'results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The microphone plays in real time, and drops audio when the CPU is shared.
  workers: 1,
  timeout: 3 * MINUTE,
  expect: {timeout: 30 * SECOND},
  use: {
    baseURL: previewUrl,
    launchOptions,
    permissions: ['microphone'],
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30 * SECOND,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: 'node e2e/support/start_server.js',
      url: `${apiUrl}/health`,
      timeout: 5 * MINUTE,
    },
    {
      name: 'sites',
      command: 'node e2e/support/serve_sites.js',
      url: companionUrl,
      timeout: 15 * MINUTE,
    },
  ],
});
