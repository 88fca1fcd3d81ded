const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const {buildSite} = require('../../web/site');
const {
  apiUrl,
  companionUrl,
  outputDirectory,
  previewUrl,
} = require('./settings');

async function serveSite(name, entry, url) {
  const siteDirectory = path.join(outputDirectory, name);
  await buildSite({entry, outputDirectory: siteDirectory, apiUrl});
  const {hostname, port} = new URL(url);
  http.createServer(sirv(siteDirectory, {single: true})).listen(port, hostname);
}

// Playwright waits for the companion, so it is served last.
serveSite('preview', 'dev/index.js', previewUrl).then(() =>
  serveSite('companion', 'web/index.js', companionUrl),
);
