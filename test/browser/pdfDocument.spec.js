import { expect, test } from '@playwright/test';

import { buildDocument } from '../../client/src/domain/pdf/buildDocument';
import { buildDocumentInput, buildLocations } from '../fakes/documentInput';
import { printPdf } from '../support/printPdf';

const TABLE_HEADER = 'No. Name Address Distance Notes';
const LONG_NOTES = Array.from({ length: 250 }, (_, index) => `word${index + 100}`).join(' ');

/** Prints the document, and saves it in the test's output directory for inspection. */
async function printDocument(page, locations, values) {
  await page.setContent(buildDocument(buildDocumentInput(locations, values)).html);
  return printPdf(page, test.info().outputPath('document.pdf'));
}

/** A page that overflowed its sheet would shift the page numbers and leave a sheet without the table header. */
function expectOneSheetPerPage(pageTexts) {
  pageTexts.forEach((text, index) => {
    expect(text).toContain(TABLE_HEADER);
    expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  });
}

test('prints the title, date, distance mode, row and credits of one location on one page', async ({
  page,
}) => {
  const { pageTexts } = await printDocument(page, buildLocations(1, { notes: 'Ring twice.' }));

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0].split('\n')).toEqual([
    'Saturday errands',
    'January 11, 2027 · 1 location',
    'Driving distances · From my location',
    TABLE_HEADER,
    '1 Place 1 1 Mill Road, Riverton 1.0 km Ring twice.',
    'Nearmark · Map © Mapbox · Map data, addresses and routes © OpenStreetMap contributors Page 1 of 1',
  ]);
});

for (const { region, locationCount, pageCount } of [
  { region: 'US', locationCount: 20, pageCount: 2 },
  { region: 'US', locationCount: 500, pageCount: 20 },
  { region: 'DE', locationCount: 500, pageCount: 19 },
]) {
  test(`prints ${locationCount} locations in order on ${pageCount} pages in ${region}`, async ({ page }) => {
    const locations = buildLocations(locationCount);
    const { pageTexts } = await printDocument(page, locations, { region });

    expect(pageTexts).toHaveLength(pageCount);
    expectOneSheetPerPage(pageTexts);
    expect(pageTexts.join('\n').match(/^\d+ Place \d+/gm)).toEqual(
      locations.map(({ name }, index) => `${index + 1} ${name}`),
    );
  });
}

test('repeats the title on every page', async ({ page }) => {
  const { pageTexts } = await printDocument(page, buildLocations(50));

  expect(pageTexts.map((text) => text.startsWith('Saturday errands'))).toEqual([true, true, true]);
});

for (const { region, width, height } of [
  { region: 'US', width: 612, height: 792 },
  { region: 'DE', width: 595, height: 842 },
]) {
  test(`prints on ${width} × ${height} pt paper in ${region}`, async ({ page }) => {
    const { pageSizes } = await printDocument(page, buildLocations(1), { region });

    expect(pageSizes).toMatchObject([{ width: expect.closeTo(width, 0), height: expect.closeTo(height, 0) }]);
  });
}

test('prints markup characters literally', async ({ page }) => {
  const locations = buildLocations(1, { name: '<b>Tom & Jo</b>', address: '&amp; <!--', notes: '</table>' });
  const { pageTexts } = await printDocument(page, locations, { title: 'Cafés / B&B <2>' });

  expect(pageTexts[0]).toContain('Cafés / B&B <2>');
  expect(pageTexts[0]).toContain('<b>Tom & Jo</b> &amp; <!-- 1.0 km </table>');
});

test('keeps the line breaks of notes', async ({ page }) => {
  const { pageTexts } = await printDocument(page, buildLocations(1, { notes: 'Milk\nEggs\r\nBread' }));

  expect(pageTexts[0]).toContain('Milk\nEggs\nBread');
});

test('continues 2,000 characters of notes on the next page without losing a word', async ({ page }) => {
  const locations = buildLocations(20);
  locations[2].notes = LONG_NOTES;
  const { pageTexts } = await printDocument(page, locations);

  expectOneSheetPerPage(pageTexts);
  expect(pageTexts[1]).toContain('3 Notes, continued');
  expect(pageTexts.join('\n').match(/word\d+/g)).toEqual(LONG_NOTES.split(' '));
});

test('prints the text on both sides of 1,998 line breaks', async ({ page }) => {
  const { pageTexts } = await printDocument(page, buildLocations(1, { notes: `α${'\n'.repeat(1998)}ω` }));

  expectOneSheetPerPage(pageTexts);
  expect(pageTexts[0]).toContain('α');
  expect(pageTexts.at(-1)).toContain('ω');
});

for (const character of ['W', 'q', 'j', '@', 'Щ', 'ю', '東']) {
  test(`prints every character of the longest unbroken texts of "${character}"`, async ({ page }) => {
    const values = {
      name: character.repeat(80),
      address: character.repeat(300),
      notes: character.repeat(2000),
    };
    const locations = buildLocations(3, values);
    const { pageTexts } = await printDocument(page, locations, { region: 'DE' });

    expectOneSheetPerPage(pageTexts);
    expect(pageTexts.join('').split(character)).toHaveLength(3 * (80 + 300 + 2000) + 1);
  });
}

test('fits the longest title and origin name above the map', async ({ page }) => {
  const measurement = { mode: 'walking', origin: { name: 'Ж'.repeat(80) } };
  const { pageTexts } = await printDocument(page, buildLocations(20), { title: '@'.repeat(80), measurement });

  expectOneSheetPerPage(pageTexts);
  expect(pageTexts[0].match(/[@Ж]/g)).toHaveLength(160);
});

test('adds sheets instead of clipping when the font is wider than estimated', async ({ page }) => {
  await page.setContent(buildDocument(buildDocumentInput(buildLocations(3, { notes: LONG_NOTES }))).html);
  await page.addStyleTag({ content: 'td { font-family: monospace; font-size: 16px; }' });
  const { pageTexts } = await printPdf(page);

  expect(pageTexts.join('\n').match(/word\d+/g)).toHaveLength(3 * 250);
});
