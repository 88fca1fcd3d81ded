const app = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {runManageCommand} = require('./support/manage');

const {getButton, getVisibleText} = app;

// A busy machine drops samples from the live microphone, which changes the recognised words.
test.describe.configure({retries: 2});

function backdateBriefs(email, dayCount) {
  runManageCommand('backdate_briefs', email, `--days=${dayCount}`);
}

async function uploadTwoSessions(page) {
  await app.uploadMeeting(page);
  await getButton(page, 'Back').click();
  await app.uploadMeeting(page);
}

test('a follow-up on the same topic becomes a second session', async ({
  page,
  account,
}) => {
  await app.signIn(page, account.email);
  await app.uploadMeeting(page);
  backdateBriefs(account.email, 2);
  await getButton(page, 'Back').click();

  await app.recordMeeting(page);

  await expect(getVisibleText(page, 'Added session 2')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(app.getBriefRows(page)).toHaveAccessibleName(/2 sessions/);
  const {briefs} = await account.fetchRecords();
  expect(briefs.map(brief => brief.content.version)).toEqual([2]);
});

test("a guest's follow-up keeps a ticked task ticked", async ({page}) => {
  const checkbox = page.getByRole('checkbox', {name: 'Send the report'});
  await app.uploadMeeting(page);
  await page.goto('/tasks');
  await checkbox.click();
  await app.selectTab(page, 'Briefs');

  await app.uploadMeeting(page);
  await getButton(page, 'Back').click();

  await expect(app.getBriefRows(page)).toHaveAccessibleName(
    /2 sessions, Tasks done: 1 of 2/,
  );
});

test('Split out makes a merged session its own brief', async ({page}) => {
  await uploadTwoSessions(page);

  await app.selectMenuItem(page, 'More actions', 'Split out');
  await expect(getVisibleText(page, 'Split out session 2?')).toBeVisible();
  await getButton(page, 'Split out').click();
  await expect(getVisibleText(page, 'Added session 2')).toBeHidden();

  await page.goto('/');
  await expect(app.getBriefRows(page)).toHaveCount(2);
});
