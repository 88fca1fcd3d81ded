// Usage: npm run screenshots -- [--filter REGEXP] [--width 320] [--font-scale 2] [--language de]
//          [--scheme light] [--output DIRECTORY] [--preview http://localhost:8090]
// With --preview, the running preview's Metro bundles the app, which is faster than a build.
const {once} = require('node:events');
const http = require('node:http');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {chromium} = require('@playwright/test');
const sirv = require('sirv');
const {launchOptions} = require('../../e2e/support/browser');
const {buildSite} = require('../../web/site');

const ENTRY = 'dev/screenshots/index';
const BUILD_DIRECTORY = 'build/screenshots';
const SAMPLE_TIME = '2027-03-03T14:30:00Z';
const PHONE_ASPECT_RATIO = 844 / 390;
const DESKTOP_VIEWPORT = {width: 1280, height: 800};
const ANIMATION_TIMEOUT_MS = 900;
const ACTION_TIMEOUT_MS = 20000;

const {values: options} = parseArgs({
  options: {
    filter: {type: 'string', default: ''},
    width: {type: 'string', default: '390'},
    'font-scale': {type: 'string', default: '1'},
    language: {type: 'string', default: 'en-US'},
    scheme: {type: 'string', multiple: true, default: ['light', 'dark']},
    output: {type: 'string', default: 'screenshots'},
    preview: {type: 'string'},
  },
});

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

async function serveBuild() {
  await buildSite({
    entry: `${ENTRY}.js`,
    outputDirectory: BUILD_DIRECTORY,
    apiUrl: 'http://api.test',
  });
  const server = http
    .createServer(sirv(BUILD_DIRECTORY))
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return {url: `http://127.0.0.1:${server.address().port}`};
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

async function openPage(browser, {url, bundle}, isCompanion = false) {
  const width = Number(options.width);
  const page = await browser.newPage({
    viewport: isCompanion
      ? DESKTOP_VIEWPORT
      : {width, height: Math.round(width * PHONE_ASPECT_RATIO)},
    deviceScaleFactor: 2,
    colorScheme: options.scheme[0],
    locale: options.language,
    timezoneId: 'UTC',
  });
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

async function captureScenario(page, name) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  await page.evaluate(
    args => window.showScenario(...args),
    [name, {fontScale: Number(options['font-scale'])}],
  );
  for (const colorScheme of options.scheme) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: path.join(options.output, `${name}.${colorScheme}.png`),
    });
  }
  if (pageErrors.length > 0) {
    throw pageErrors[0];
  }
}

async function captureScreenshots() {
  const site = await (options.preview
    ? fetchPreviewBundle(options.preview)
    : serveBuild());
  const browser = await chromium.launch(launchOptions);
  const indexPage = await openPage(browser, site);
  const scenarios = await indexPage.evaluate(() => window.listScenarios());
  for (const {name, isCompanion} of scenarios.filter(scenario =>
    scenario.name.match(options.filter),
  )) {
    const page = await openPage(browser, site, isCompanion);
    try {
      await captureScenario(page, name);
      console.log(name);
    } catch (error) {
      console.error(`scenario=${name} failed: ${error.message}`);
      process.exitCode = 1;
    }
    await page.close();
  }
  await browser.close();
}

captureScreenshots();
