const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;

// The server's test translator marks French text with "[fr]".
test('English audio gives an English transcript and a French brief', async ({
  page,
}) => {
  await app.selectTab(page, 'Me');
  await getButton(page, /^Briefs/).click();
  await page.getByLabel('Search languages').fill('fran');
  await page.getByRole('radio', {name: 'Français'}).click();
  await app.selectTab(page, 'Briefs');

  await app.uploadMeeting(page);

  await expect(getVisibleText(page, /\[fr\].*the launch/)).toBeVisible();
  await app.selectTab(page, 'Transcript');
  await expect(getVisibleText(page, /get started/)).not.toContainText('[fr]');
});
