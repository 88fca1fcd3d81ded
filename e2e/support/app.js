const fs = require('node:fs');
const {expect} = require('@playwright/test');
const {SAMPLE_MEETING_PATH} = require('./browser');
const {readSignInCode} = require('./mail');

// The sample meeting lasts 10 seconds.
const RECORDING_END_PATTERN = /^0?0:(1[2-9]|[2-5]\d)$/;
// A buffer is dated now, whereas a path would date the meeting by the file's modification time.
const SAMPLE_MEETING_FILE = {
  name: 'meeting.wav',
  mimeType: 'audio/wav',
  buffer: fs.readFileSync(SAMPLE_MEETING_PATH),
};

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last();
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true}).first();
}

/** The rows of the Briefs list that were added today, which show a time of day. */
function getBriefRows(page) {
  return page.getByRole('button', {name: /, \d+:\d\d\s[AP]M/});
}

async function selectTab(page, name) {
  await page.getByRole('tab', {name}).click();
}

async function selectMenuItem(page, menuLabel, itemName) {
  await getButton(page, menuLabel).click();
  await page.getByRole('menuitem', {name: itemName}).click();
}

async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function waitForBrief(page) {
  await expect(page.getByRole('tab', {name: 'Ask', exact: true})).toBeVisible({
    timeout: 90000,
  });
}

/** Starts the recorder, and returns when it has heard the whole sample meeting. */
async function startRecording(page) {
  await getButton(page, 'Record').click();
  await expect(getVisibleText(page, RECORDING_END_PATTERN)).toBeVisible();
}

async function recordMeeting(page) {
  await startRecording(page);
  await getButton(page, 'Stop').click();
  await waitForBrief(page);
}

async function submitAudio(page, file = SAMPLE_MEETING_FILE) {
  await chooseFile(page, 'Upload audio', file);
  await getButton(page, 'Create brief').click();
}

async function uploadMeeting(page) {
  await submitAudio(page);
  await waitForBrief(page);
}

async function uploadTextDocument(page, text) {
  await getButton(page, 'Add document').click();
  await chooseFile(page, /^Choose a file/, {
    name: 'document.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
  await waitForBrief(page);
}

async function submitSignInForm(page, email) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
}

/** Signs in from the Me tab, and ends on the Briefs tab. */
async function signIn(page, email) {
  await selectTab(page, 'Me');
  await getButton(page, 'Sign in').click();
  await submitSignInForm(page, email);
  await expect(getVisibleText(page, /(Free|Pro) plan/)).toBeVisible();
  await selectTab(page, 'Briefs');
}

module.exports = {
  chooseFile,
  getBriefRows,
  getButton,
  getVisibleText,
  recordMeeting,
  selectMenuItem,
  selectTab,
  signIn,
  startRecording,
  submitAudio,
  submitSignInForm,
  uploadMeeting,
  uploadTextDocument,
  waitForBrief,
};
