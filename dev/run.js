const {setTimeout: sleep} = require('node:timers/promises');
const {concurrently} = require('concurrently');
const {
  definePythonProcess,
  listServerProcesses,
  prepareDatabase,
} = require('./server_processes');
const {
  apiHost,
  apiPort,
  apiUrl,
  metroPort,
  previewBundleUrl,
  previewPort,
} = require('./settings');

const POLL_INTERVAL_MS = 500;

const previewUrl = `http://localhost:${previewPort}`;
const env = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DOWNLOAD_MODELS: 'true',
  ...process.env,
  API_URL: apiUrl,
};

function listProcesses() {
  const processes = [
    ...listServerProcesses({host: apiHost, port: apiPort, env}),
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} --no-interactive --custom-log-reporter-path dev/metro_reporter.js`,
      env,
    },
    {name: 'preview', command: 'node dev/serve_preview.js', env},
  ];
  if (env.DOWNLOAD_MODELS === 'true') {
    // The installed models work without it, so a failed download stops nothing.
    processes.push(
      definePythonProcess('models', 'manage.py download_models || true', env),
    );
  }
  return processes;
}

async function waitForResponse(url) {
  while (!(await fetch(url).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady() {
  await Promise.all([
    waitForResponse(`http://${apiHost}:${apiPort}/health`),
    waitForResponse(previewUrl + previewBundleUrl),
  ]);
  console.log(`
Afterword is ready. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Metro            http://localhost:${metroPort} (for npm run ios and npm run android)

Sign in as free@example.com or pro@example.com. The code is printed here.
`);
}

prepareDatabase(env);
console.log(
  `Starting the preview at ${previewUrl}. Its first build takes about a minute.`,
);
concurrently(listProcesses(), {
  killOthersOn: ['failure'],
  prefixColors: 'auto',
  padPrefix: true,
}).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printAddressesWhenReady();
