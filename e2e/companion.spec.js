const app = require('./support/app');
const {expect, test: phoneTest} = require('./support/fixtures');
const {companionUrl} = require('./support/settings');

const {getButton, getVisibleText} = app;

const test = phoneTest.extend({
  /** The companion web app in a wide window, signed in to the same account as the phone. */
  companion: async ({page, context, account}, runTest) => {
    await app.signIn(page, account.email);
    const companion = await context.newPage();
    await companion.setViewportSize({width: 1280, height: 800});
    await companion.goto(companionUrl);
    await app.submitSignInForm(companion, account.email);
    await expect(getVisibleText(companion, 'No briefs yet')).toBeVisible();
    await runTest(companion);
  },
});

test('a brief from the phone appears on the web without a reload', async ({
  page,
  companion,
}) => {
  await app.uploadMeeting(page);

  await app.getBriefRows(companion).click();

  await expect(getVisibleText(companion, /move the launch/i)).toBeVisible();
});

test('a tick on the web reaches the phone', async ({page, companion}) => {
  await app.uploadMeeting(page);
  await getButton(page, 'Back').click();

  await app.selectTab(companion, 'Tasks');
  await companion.getByRole('checkbox', {name: 'Send the report'}).click();

  await expect(app.getBriefRows(page)).toHaveAccessibleName(/done: 1 of 2/);
});

test('a tab that was left open follows a sign-out in another tab', async ({
  context,
  companion,
}) => {
  const secondTab = await context.newPage();
  await secondTab.goto(companionUrl);
  await app.selectTab(secondTab, 'Me');
  await getButton(secondTab, 'Sign out').click();
  await expect(getButton(secondTab, 'Cancel')).toBeVisible();
  await getButton(secondTab, 'Sign out').click();
  await expect(getButton(secondTab, 'Send code')).toBeVisible();

  await companion.mouse.click(1, 1);

  await expect(getButton(companion, 'Send code')).toBeVisible();
});

test("a transcript's address survives a reload, and plays the phone's audio", async ({
  page,
  companion,
}) => {
  await app.uploadMeeting(page);
  await app.getBriefRows(companion).click();
  await app.selectTab(companion, 'Transcript');
  await expect(companion).toHaveURL(/tab=transcript/);

  await companion.reload();
  await getVisibleText(companion, /get started/).click();

  await expect(getButton(companion, 'Pause')).toBeVisible();
});
