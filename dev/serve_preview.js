const Metro = require('metro');
const sirv = require('sirv');
const metroConfig = require('../web/metro.config');
const {writeStaticFiles} = require('../web/site');
const {apiUrl, previewBundleUrl, previewPort} = require('./settings');

const outputDirectory = `build/preview-${previewPort}`;

writeStaticFiles({
  outputDirectory,
  apiUrl,
  bundleUrl: previewBundleUrl,
});
Metro.runServer(Metro.mergeConfig(metroConfig, {server: {port: previewPort}}), {
  host: '127.0.0.1',
  watch: true,
  unstable_extraMiddleware: [
    sirv('server/speech/samples', {dev: true}),
    sirv(outputDirectory, {dev: true, single: true}),
  ],
});
