const app = require('./support/app');
const {expect, test} = require('./support/fixtures');

const {getButton, getVisibleText} = app;

const LEASE = `Office Lease Agreement

Harbor Properties leases the second floor of 12 Quay Street to Northwind Studio for use as an office.

The monthly rent is $4,200. The security deposit is $8,400.

A late payment incurs a penalty of $150. The lease renews automatically unless the Tenant terminates it prior to the expiration date.`;

async function askQuestion(page, question) {
  await app.selectTab(page, /^Ask/);
  await page.getByRole('textbox', {name: /^Ask about/}).fill(question);
  await getButton(page, 'Send question').click();
}

async function photographText(context, text) {
  const printedPage = await context.newPage();
  await printedPage.setViewportSize({width: 1200, height: 900});
  await printedPage.setContent(
    `<body style="margin: 80px; font: 32px/1.5 serif; white-space: pre-wrap">${text}</body>`,
  );
  const buffer = await printedPage.screenshot({type: 'jpeg'});
  await printedPage.close();
  return {name: 'page.jpg', mimeType: 'image/jpeg', buffer};
}

test('a photo of a page gives its gist, key numbers and concerns', async ({
  page,
  context,
}) => {
  const photo = await photographText(context, LEASE);

  await getButton(page, 'Add document').click();
  await app.chooseFile(page, /^Choose photos/, photo);
  await getButton(page, 'Create brief').click();
  await app.waitForBrief(page);

  await expect(getVisibleText(page, 'leases the second floor')).toBeVisible();
  await expect(getVisibleText(page, /^\$4,200$/)).toBeVisible();
  await expect(getVisibleText(page, /^Concerns$/i)).toBeVisible();
  await expect(getVisibleText(page, 'renews automatically')).toBeVisible();
});

test('a question about something absent is not covered', async ({page}) => {
  await app.uploadTextDocument(page, LEASE);

  await askQuestion(page, 'How many parking spaces are included?');

  await expect(
    getVisibleText(page, 'Not covered in this content'),
  ).toBeVisible();
});

test('a question is answered from the document', async ({page}) => {
  await app.uploadTextDocument(page, LEASE);

  await askQuestion(page, 'How much is the deposit?');

  await expect(getVisibleText(page, '$8,400')).toBeVisible();
});

test('plain language replaces jargon, and the original comes back for free', async ({
  page,
}) => {
  await app.uploadTextDocument(page, LEASE);

  await app.selectMenuItem(page, 'More actions', 'Plain language');
  await expect(getVisibleText(page, 'prior to')).toBeHidden();
  await app.selectMenuItem(page, 'More actions', 'Show original');

  await expect(getVisibleText(page, 'prior to')).toBeVisible();
  await page.goto('/me');
  await expect(getVisibleText(page, '2 of 3 runs used')).toBeVisible();
});
