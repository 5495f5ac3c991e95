import { expect, test } from '../support/app';
import { printPdf } from '../support/printPdf';

async function openExport(app, parameters) {
  await app.open(parameters);
  await app.openList();
  await app.press('Export PDF');
}

/** Exports, and resolves the tab in which the PDF stand-in shares the document. */
async function exportDocument(app) {
  const [documentPage] = await Promise.all([app.page.waitForEvent('popup'), app.press('Export and share')]);
  await documentPage.waitForLoadState();
  return documentPage;
}

test('acceptance 11: an export shares a PDF with the map and table, and the counter reads 1 of 3', async ({
  app,
}) => {
  await openExport(app, { sample: 'full' });
  await expect(app.getText('0 of 3')).toBeVisible();

  const documentPage = await exportDocument(app);

  const mapImage = documentPage.getByAltText('Map of the numbered locations');
  expect(await mapImage.evaluate((image) => image.naturalWidth / image.naturalHeight)).toBeCloseTo(1.5, 1);
  const { pageTexts } = await printPdf(documentPage);
  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('2 Juniper Coffee 48 Market Street, Riverton 0.6 mi Pick up beans.');
  await expect(app.getText('1 of 3')).toBeVisible();
});

test('the preview frames every marker of the chosen group', async ({ app }) => {
  await openExport(app, { sample: 'errands' });
  await app.press('Group: Saturday errands');
  await app.press(/^My Locations,/, 'radio');

  const markers = app.getControl('Map of 8 locations', 'img').getByLabel(/^Marker/);
  await expect(markers).toHaveCount(8);
  for (const marker of await markers.all()) await expect(marker).toBeInViewport({ ratio: 1 });
});

test('an export scrolls the map into view on a small screen with large text', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await openExport(app, { sample: 'errands', fontScale: 2 });
  const preview = app.getControl('Map of 6 locations', 'img');
  await expect(preview).toBeVisible();
  await expect(preview).not.toBeInViewport({ ratio: 1 });

  await exportDocument(app);

  await expect(preview).toBeInViewport({ ratio: 1 });
});
