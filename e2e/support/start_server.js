const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const {concurrently} = require('concurrently');
const {
  listServerProcesses,
  prepareDatabase,
} = require('../../dev/server_processes');
const {
  apiUrl,
  dataDirectory,
  mailDirectory,
  serverEnvironment: env,
} = require('./settings');

function dropDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  execFileSync(
    'dropdb',
    ['--if-exists', '--force', `--maintenance-db=${url}`, name],
    {stdio: 'pipe'},
  );
}

dropDatabase(env.DATABASE_URL);
fs.rmSync(dataDirectory, {recursive: true, force: true});
fs.mkdirSync(mailDirectory, {recursive: true});
prepareDatabase(env);

const {hostname: host, port} = new URL(apiUrl);
concurrently(listServerProcesses({host, port, env}), {
  killOthersOn: ['failure'],
  outputStream: process.stderr,
}).result.catch(() => process.exit(1));
