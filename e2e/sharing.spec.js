const app = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {runManageCommand} = require('./support/manage');

async function printToPdf(context, html, path) {
  const printPage = await context.newPage();
  await printPage.setContent(html);
  await printPage.pdf({path});
}

function readPdfText(path) {
  const {segments} = JSON.parse(runManageCommand('extract_documents', path));
  return segments.map(({text}) => text).join(' ');
}

test('the exported PDF has the summary and the tasks', async ({
  page,
  context,
}, testInfo) => {
  const pdfPath = testInfo.outputPath('brief.pdf');
  await app.uploadMeeting(page);

  await app.selectMenuItem(page, 'Share', 'Export PDF');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  await printToPdf(context, html, pdfPath);

  expect(readPdfText(pdfPath)).toMatch(
    /Summary.*the launch.*Tasks.*Send the report.*Anna/is,
  );
});

test('Copy gives the brief as text, with its tasks and owners', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.uploadMeeting(page);

  await app.selectMenuItem(page, 'Share', 'Copy');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Send the report.*Anna/s);
});
