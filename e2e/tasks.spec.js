const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;

test('Help me plan drafts steps for a manual task', async ({page}) => {
  await app.selectTab(page, 'Tasks');
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', {name: 'Task'}).fill('Hire a designer');
  await getButton(page, 'Add task').click();

  await getButton(page, /^Hire a designer/).click();
  await getButton(page, /^Help me plan/).click();

  await expect(getButton(page, /^Plan again/)).toBeVisible();
});

test('the task sheet quotes what was said', async ({page}) => {
  await app.uploadMeeting(page);
  await app.selectTab(page, 'Tasks');

  await getButton(page, /^Book the venue, Marcus/).click();

  await expect(getVisibleText(page, /can you book the venue/i)).toBeVisible();
});
