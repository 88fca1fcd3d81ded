const {format} = require('date-fns/format');
const {nextFriday} = require('date-fns/nextFriday');
const {parseISO} = require('date-fns/parseISO');
const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;

// A busy machine drops samples from the live microphone, which changes the recognised words.
test.describe.configure({retries: 2});

test('a recording becomes a brief with a task, its owner and the coming Friday', async ({
  page,
}) => {
  const friday = nextFriday(parseISO(new Date().toISOString().slice(0, 10)));

  await app.recordMeeting(page);
  await getButton(page, 'Back').click();
  await app.selectTab(page, 'Tasks');
  await getButton(page, /^Send the report, Anna, /).click();

  await expect(getVisibleText(page, /so “by Friday” is/)).toContainText(
    `is ${format(friday, 'MMM d')}`,
  );
});

test('a denied microphone shows the reason and a link to the settings', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);

  await getButton(page, 'Record').click();

  await expect(getVisibleText(page, 'needs the microphone')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a recording that was cut off by a restart is offered again', async ({
  page,
}) => {
  page.on('dialog', dialog => dialog.accept());
  await app.startRecording(page);

  await page.reload();
  await getButton(page, 'Create brief').click();
  await app.waitForBrief(page);

  await expect(getVisibleText(page, 'the launch')).toBeVisible();
});

test('a file that is not audio fails without using a run', async ({page}) => {
  await app.submitAudio(page, {
    name: 'meeting.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('This is not audio.'),
  });

  await expect(getVisibleText(page, 'cannot read this type')).toBeVisible();
  await page.goto('/me');
  await expect(getVisibleText(page, '0 of 3 runs used')).toBeVisible();
});

test('a transcript line plays its audio', async ({page}) => {
  await app.uploadMeeting(page);

  await app.selectTab(page, 'Transcript');
  await getVisibleText(page, /get started/).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});
