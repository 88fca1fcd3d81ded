const {spawnSync} = require('node:child_process');
const {availableParallelism} = require('node:os');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON = '.venv/bin/python';
// Each process holds its own copy of the speech models.
const SPEECH_PROCESS_COUNT = Math.min(availableParallelism(), 4);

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

/** Returns the API and the workers, as commands for `concurrently`. */
function listServerProcesses({host, port, env}) {
  const defineWorker = (name, options) =>
    definePythonProcess(
      name,
      `-m celery --app config --quiet worker --hostname ${name}@%h ${options}`,
      env,
    );
  return [
    definePythonProcess(
      'api',
      `-m uvicorn config.asgi:application --host ${host} --port ${port} --no-proxy-headers --log-level warning`,
      env,
    ),
    defineWorker(
      'speech',
      `--queues speech --concurrency ${SPEECH_PROCESS_COUNT}`,
    ),
    defineWorker('briefs', '--queues meetings,documents --concurrency 2'),
    defineWorker('interactive', '--queues interactive --concurrency 1 --beat'),
  ];
}

module.exports = {
  definePythonProcess,
  listServerProcesses,
  prepareDatabase,
  spawnManageCommand,
};
