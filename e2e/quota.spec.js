const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;
const FREE_RUN_LIMIT = 10;

test.beforeEach(async ({page, account}) => {
  await Promise.all(Array.from({length: FREE_RUN_LIMIT}, account.spendRun));
  await app.signIn(page, account.email);
});

test('the eleventh run opens the Paywall and starts no job', async ({
  page,
  account,
}) => {
  await app.submitAudio(page);

  await expect(getVisibleText(page, 'used this month’s runs')).toBeVisible();
  expect(await account.fetchRecords()).toMatchObject({
    briefs: [],
    account: {quota: {runsUsed: FREE_RUN_LIMIT}},
  });
});

test('the waiting recording goes on after an upgrade', async ({page}) => {
  await app.submitAudio(page);

  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Welcome to Pro')).toBeVisible();

  await page.goto('/');
  await expect(app.getBriefRows(page)).toHaveAccessibleName(/Tasks done/);
});
