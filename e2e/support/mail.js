const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {expect} = require('@playwright/test');
const {mailDirectory} = require('./settings');

function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function findMessagePath(email) {
  return fs
    .readdirSync(mailDirectory)
    .map(fileName => path.join(mailDirectory, fileName))
    .findLast(filePath =>
      fs.readFileSync(filePath, 'utf8').includes(`\nTo: ${email}\n`),
    );
}

/** Waits for a message to `email`, deletes it, and returns its sign-in code. */
async function readSignInCode(email) {
  await expect
    .poll(() => findMessagePath(email), `a message to ${email}`)
    .toBeDefined();
  const messagePath = findMessagePath(email);
  const message = fs.readFileSync(messagePath, 'utf8');
  fs.rmSync(messagePath);
  const body = message.slice(message.indexOf('\n\n'));
  return body.match(/\b\d{6}\b/)[0];
}

module.exports = {createEmailAddress, readSignInCode};
