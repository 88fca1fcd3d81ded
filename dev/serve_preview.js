const Metro = require('metro');
const sirv = require('sirv');
const {loadMetroConfig, writeStaticFiles} = require('../web/site');
const {apiUrl, previewBundleUrl, previewPort} = require('./settings');

async function servePreview() {
  const outputDirectory = `build/preview-${previewPort}`;
  writeStaticFiles({outputDirectory, apiUrl, bundleUrl: previewBundleUrl});
  await Metro.runServer(await loadMetroConfig({port: previewPort}), {
    host: '127.0.0.1',
    unstable_extraMiddleware: [
      sirv('server/speech/samples', {dev: true}),
      sirv(outputDirectory, {dev: true, single: true}),
    ],
  });
}

servePreview();
