const fs = require('node:fs');
const path = require('node:path');

const SAMPLE_MEETING_PATH = path.join(
  __dirname,
  '../../server/speech/samples/synthetic_meeting.wav',
);

function findOnPath(executableName) {
  return process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, executableName))
    .find(fs.existsSync);
}

const launchOptions = {
  // Undefined selects the browser from `npx playwright install chromium`.
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath('chromium'),
  args: [
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
    // Each recording hears the sample once from its start, and then silence.
    `--use-file-for-fake-audio-capture=${SAMPLE_MEETING_PATH}%noloop`,
  ],
};

module.exports = {launchOptions, SAMPLE_MEETING_PATH};
