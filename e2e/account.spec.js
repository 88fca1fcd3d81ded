const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;

test("signing in uploads a guest's brief, audio and tasks free of charge", async ({
  page,
  account,
}) => {
  await app.uploadMeeting(page);
  await getButton(page, 'Back').click();

  await app.signIn(page, account.email);

  await expect.poll(account.fetchRecords).toMatchObject({
    briefs: [{sessions: [{mediaKey: expect.any(String)}]}],
    tasks: [{source: 'extracted'}, {source: 'extracted'}],
    account: {quota: {runsUsed: 0}},
  });
});

test('a deleted brief is gone from the phone and the server', async ({
  page,
  account,
}) => {
  await app.signIn(page, account.email);
  await app.uploadMeeting(page);

  await app.selectMenuItem(page, 'More actions', 'Delete');
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No briefs yet')).toBeVisible();
  await expect.poll(account.fetchRecords).toMatchObject({briefs: []});
});

test('a deleted account leaves a guest with no briefs, and no data to sign in to', async ({
  page,
  account,
}) => {
  await app.signIn(page, account.email);
  await app.uploadMeeting(page);
  await getButton(page, 'Back').click();

  await app.selectTab(page, 'Me');
  await getButton(page, /^Account/).click();
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();

  await expect(getVisibleText(page, 'No briefs yet')).toBeVisible();
  await app.signIn(page, account.email);
  await expect(getVisibleText(page, 'No briefs yet')).toBeVisible();
});
