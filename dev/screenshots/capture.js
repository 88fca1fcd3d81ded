// Usage: npm run screenshots -- [--filter REGEXP] [--width 320] [--height 568] [--font-scale 2]
//          [--language de] [--scheme light] [--output DIRECTORY] [--preview http://localhost:8090]
const path = require('node:path');
const {parseArgs} = require('node:util');
const {chromium} = require('@playwright/test');
const {launchOptions} = require('../../e2e/support/browser');
const {openPage, prepareSite} = require('./scenario_page');

const DESKTOP = {viewport: {width: 1280, height: 800}};
// The safe areas of a phone with a notch, and of a shorter one with a home button.
const NOTCH_MIN_HEIGHT = 780;
const NOTCH_INSETS = {top: 47, bottom: 34};
const HOME_BUTTON_INSETS = {top: 20};
const ANIMATION_TIMEOUT_MS = 900;

const {values: options} = parseArgs({
  options: {
    filter: {type: 'string', default: ''},
    width: {type: 'string', default: '390'},
    height: {type: 'string', default: '844'},
    'font-scale': {type: 'string', default: '1'},
    language: {type: 'string', default: 'en-US'},
    scheme: {type: 'string', multiple: true, default: ['light', 'dark']},
    output: {type: 'string', default: 'screenshots'},
    preview: {type: 'string'},
  },
});

function buildPageOptions(isCompanion) {
  const viewport = {
    width: Number(options.width),
    height: Number(options.height),
  };
  const insets =
    viewport.height >= NOTCH_MIN_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS;
  return {
    ...(isCompanion ? DESKTOP : {viewport, insets}),
    deviceScaleFactor: 2,
    colorScheme: options.scheme[0],
    locale: options.language,
  };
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
  const site = await prepareSite(options.preview);
  const browser = await chromium.launch(launchOptions);
  const indexPage = await openPage(browser, site);
  const scenarios = await indexPage.evaluate(() => window.listScenarios());
  for (const {name, isCompanion} of scenarios.filter(scenario =>
    scenario.name.match(options.filter),
  )) {
    const page = await openPage(browser, site, buildPageOptions(isCompanion));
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
