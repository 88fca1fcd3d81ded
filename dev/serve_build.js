const {once} = require('node:events');
const http = require('node:http');
const sirv = require('sirv');
const {buildSite} = require('../web/site');

/** Serves a release build of `entry`, which must need no API, until the process exits. Returns its URL. */
async function serveBuild(entry, outputDirectory) {
  await buildSite({entry, outputDirectory, apiUrl: 'http://api.test'});
  const server = http
    .createServer(sirv(outputDirectory, {single: true}))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

module.exports = {serveBuild};
