const {spawnManageCommand} = require('../../dev/server_processes');
const {serverEnvironment} = require('./settings');

/** Runs `manage.py` on the tests' database, and returns its standard output. */
function runManageCommand(...args) {
  const {status, stdout, stderr} = spawnManageCommand(args, {
    env: serverEnvironment,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      `manage.py ${args[0]} exited with status=${status}\n${stderr}`,
    );
  }
  return stdout;
}

module.exports = {runManageCommand};
