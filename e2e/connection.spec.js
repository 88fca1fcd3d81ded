const app = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {apiUrl} = require('./support/settings');

const {getButton, getVisibleText} = app;

test('a stored brief and its transcript open offline', async ({
  page,
  context,
}) => {
  await app.uploadMeeting(page);
  await page.goto('/');
  await expect(app.getBriefRows(page)).toHaveCount(1);

  await context.setOffline(true);
  await app.getBriefRows(page).click();

  await expect(getVisibleText(page, /move the launch/i)).toBeVisible();
  await app.selectTab(page, 'Transcript');
  await expect(getVisibleText(page, /get started/)).toBeVisible();
});

test('an offline upload is queued, and is processed after reconnecting', async ({
  page,
  context,
}) => {
  await expect(getButton(page, 'Upload audio')).toBeVisible();
  await context.setOffline(true);

  await app.submitAudio(page);
  await expect(getVisibleText(page, 'Saved and queued')).toBeVisible();
  await context.setOffline(false);

  await app.waitForBrief(page);
});

test('a lost response is repeated, and uses one run', async ({page}) => {
  await page.route(
    `${apiUrl}/briefs`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

  await app.uploadMeeting(page);

  await page.goto('/me');
  await expect(getVisibleText(page, '1 of 3 runs used')).toBeVisible();
});

test('an upload that was cut off by a restart goes on', async ({page}) => {
  await page.route(`${apiUrl}/uploads/*`, route => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');
  await app.submitAudio(page);
  await failedRequest;

  await page.goto('/');
  await page.unrouteAll();

  await expect(app.getBriefRows(page)).toHaveAccessibleName(/Tasks done/);
});

test('a brief arrives while the WebSocket is down', async ({page}) => {
  await page.routeWebSocket(/\/events$/, socket => socket.close());
  await page.reload();

  await app.uploadMeeting(page);

  await expect(getVisibleText(page, /move the launch/i)).toBeVisible();
});
