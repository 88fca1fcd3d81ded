const {serveBuild} = require('../serve_build');

const ENTRY = 'dev/screenshots/index';
const BUILD_DIRECTORY = 'build/screenshots';
const SAMPLE_TIME = '2027-03-03T14:30:00Z';
const ACTION_TIMEOUT_MS = 20000;

// Playwright's own clock also replaces the timers, and then throws when swipeable rows unmount.
function shiftClock(startTime) {
  const RealDate = Date;
  const offsetMs = RealDate.parse(startTime) - RealDate.now();
  window.Date = class extends RealDate {
    static now = () => RealDate.now() + offsetMs;

    constructor(...args) {
      super(...(args.length > 0 ? args : [Date.now()]));
    }
  };
}

async function fetchPreviewBundle(url) {
  const response = await fetch(`${url}/${ENTRY}.bundle?platform=web&dev=false`);
  const bundle = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro answered status=${response.status}: ${bundle.slice(0, 1000)}`,
    );
  }
  return {url, bundle};
}

/** Bundles the scenarios. A running preview's Metro, at `previewUrl`, is faster than a build. */
async function prepareSite(previewUrl) {
  return previewUrl
    ? fetchPreviewBundle(previewUrl)
    : {url: await serveBuild(`${ENTRY}.js`, BUILD_DIRECTORY)};
}

/** Opens a page on which `window.showScenario` can be called. */
async function openPage(
  browser,
  {url, bundle},
  {insets = {}, ...pageOptions} = {},
) {
  const page = await browser.newPage({timezoneId: 'UTC', ...pageOptions});
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(shiftClock, SAMPLE_TIME);
  // The last match is the one in the topmost sheet.
  await page.exposeFunction(
    'pressControl',
    (name, role = 'button', clickOptions) =>
      page.getByRole(role, {name}).last().click(clickOptions),
  );
  await page.exposeFunction('fillField', (label, text) =>
    page.getByLabel(label, {exact: true}).last().fill(text),
  );
  if (bundle) {
    await page.route('**/index.bundle*', route =>
      route.fulfill({body: bundle, contentType: 'text/javascript'}),
    );
  }
  await page.goto(url);
  return page;
}

module.exports = {openPage, prepareSite};
