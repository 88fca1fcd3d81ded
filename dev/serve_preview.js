const Metro = require('metro');
const sirv = require('sirv');
const {loadMetroConfig, writeStaticFiles} = require('../web/site');
const MetroReporter = require('./metro_reporter');
const {apiUrl, previewBundleUrl, previewPort} = require('./settings');

async function servePreview() {
  const outputDirectory = `build/preview-${previewPort}`;
  writeStaticFiles({outputDirectory, apiUrl, bundleUrl: previewBundleUrl});
  const config = {
    ...(await loadMetroConfig({port: previewPort})),
    reporter: new MetroReporter(new Metro.Terminal(process.stdout)),
  };
  await Metro.runServer(config, {
    host: '127.0.0.1',
    unstable_extraMiddleware: [
      sirv('server/speech/samples', {dev: true}),
      sirv(outputDirectory, {dev: true, single: true}),
    ],
  });
}

servePreview();
