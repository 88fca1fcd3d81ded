const {spawnSync} = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON = '.venv/bin/python';

/** Runs `manage.py` to its end, and returns the result of `spawnSync`. */
function spawnManageCommand(args, options) {
  return spawnSync(PYTHON, ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    ...options,
  });
}

/** Creates, migrates and seeds the database. Exits the process on failure. */
function prepareDatabase(env) {
  for (const commandName of ['prepare_database', 'seed_accounts']) {
    const {error, status} = spawnManageCommand([commandName], {
      env,
      stdio: 'inherit',
    });
    if (error) {
      console.error(
        `server/${PYTHON} cannot be run. Install it with: pdm install -p server`,
      );
    }
    if (status !== 0) {
      process.exit(1);
    }
  }
}

function definePythonProcess(name, args, env) {
  return {name, command: `${PYTHON} -u ${args}`, cwd: SERVER_DIRECTORY, env};
}

/** Returns the API and a worker for each queue, as commands for `concurrently`. */
function listServerProcesses({host, port, env}) {
  const defineWorker = (queue, options = '') =>
    definePythonProcess(
      queue,
      `-m celery --app config --quiet worker --queues ${queue} --hostname ${queue}@%h ${options}`,
      env,
    );
  return [
    definePythonProcess(
      'api',
      `-m uvicorn config.asgi:application --host ${host} --port ${port} --no-proxy-headers --log-level warning`,
      env,
    ),
    defineWorker('speech'),
    defineWorker('meetings', '--concurrency 1'),
    defineWorker('documents', '--concurrency 2'),
    defineWorker('interactive', '--beat --concurrency 2'),
  ];
}

module.exports = {
  definePythonProcess,
  listServerProcesses,
  prepareDatabase,
  spawnManageCommand,
};
