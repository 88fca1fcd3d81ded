const path = require('node:path');

/** Returns another database on the server that `url` names. */
function replaceDatabase(url, database) {
  return Object.assign(new URL(url), {pathname: `/${database}`}).href;
}

const {
  DATABASE_URL = 'postgres:///afterword',
  REDIS_URL = 'redis://localhost:6379',
  E2E_DATABASE_URL = replaceDatabase(DATABASE_URL, 'afterword_e2e'),
  E2E_REDIS_URL = replaceDatabase(REDIS_URL, 15),
  E2E_PORT = 8100,
} = process.env;

const apiPort = Number(E2E_PORT);
const outputDirectory = path.join(__dirname, `../../build/e2e-${apiPort}`);
const dataDirectory = path.join(outputDirectory, 'data');
const mailDirectory = path.join(dataDirectory, 'mail');

module.exports = {
  apiUrl: `http://127.0.0.1:${apiPort}`,
  previewUrl: `http://127.0.0.1:${apiPort + 1}`,
  companionUrl: `http://127.0.0.1:${apiPort + 2}`,
  outputDirectory,
  dataDirectory,
  mailDirectory,
  serverEnvironment: {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
    DATABASE_URL: E2E_DATABASE_URL,
    REDIS_URL: E2E_REDIS_URL,
    EMAIL_URL: `filemail:///${mailDirectory}`,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    // Empty, so that results do not depend on which models were downloaded.
    MODEL_DIRECTORY: path.join(dataDirectory, 'models'),
  },
};
