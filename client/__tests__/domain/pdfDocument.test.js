import { buildDocumentInput, buildLocations, USER_ORIGIN } from '../../../test/fakes/documentInput';
import { buildDocument } from '../../src/domain/pdf/buildDocument';
import { buildFileName } from '../../src/domain/pdf/fileName';
import { getPageSize } from '../../src/domain/pdf/pageSize';

function buildHtml(locationValues, inputValues) {
  return buildDocument(buildDocumentInput(buildLocations(1, locationValues), inputValues)).html;
}

describe('buildDocument', () => {
  test('escapes every text that the user typed, on every page', () => {
    const text = '<script>';
    const locations = buildLocations(30, { name: text, address: text, notes: text });
    locations[0].notes = `${text}\n`.repeat(20);
    const measurement = { mode: 'driving', origin: { ...USER_ORIGIN, name: text } };

    const { html } = buildDocument(buildDocumentInput(locations, { title: text, measurement }));

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain(text);
  });

  test('omits the coordinates of the user', () => {
    expect(buildHtml()).not.toMatch(/45\.52|122\.67/);
  });

  test('names the distance mode and the location that distances are measured from', () => {
    const measurement = { mode: 'walking', origin: { ...USER_ORIGIN, name: 'Office' } };

    expect(buildHtml({}, { measurement })).toContain('Walking distances · From Office');
  });

  test('labels the origin as the start', () => {
    const distancesById = new Map([['location-1', { kind: 'origin', meters: 0, seconds: 0 }]]);

    expect(buildHtml({}, { distancesById })).toContain('<p>Start</p>');
  });

  test('gives distances in the chosen unit', () => {
    expect(buildHtml({}, { unit: 'mi' })).toContain('<p>0.6 mi</p>');
  });

  test('marks and explains a straight-line distance', () => {
    const distancesById = new Map([['location-1', { kind: 'straight', meters: 1500, seconds: null }]]);

    const html = buildHtml({}, { distancesById });

    expect(html).toContain('<p>≈ 1.5 km</p>');
    expect(html).toContain('≈ marks a straight-line distance');
  });

  test('says why there are no distances without an origin', () => {
    const html = buildHtml({}, { distancesById: new Map(), measurement: { mode: 'driving', origin: null } });

    expect(html).toContain('No distances: my location was not available');
  });

  test('gives the coordinates of a location without an address', () => {
    expect(buildHtml({ address: '' })).toContain('10.50000, 20.25000');
  });

  test('has a row for each of 5,000 locations', () => {
    const { html } = buildDocument(buildDocumentInput(buildLocations(5000)));

    expect(html.match(/<p>Place \d+<\/p>/g)).toHaveLength(5000);
  });
});

describe('buildFileName', () => {
  test.each([
    ['Saturday errands', 'Saturday errands.pdf'],
    ['Cafés / B&B <2>', 'Cafés B&B 2.pdf'],
    ['Flats [shortlist]: "best"?', 'Flats shortlist best.pdf'],
    ['../../notes', 'notes.pdf'],
    ['.hidden', 'hidden.pdf'],
    ['///', 'Nearmark.pdf'],
    ['東京 2027', '東京 2027.pdf'],
  ])('names %p as %p', (title, expectedName) => {
    expect(buildFileName(title)).toBe(expectedName);
  });
});

describe('getPageSize', () => {
  test.each(['US', 'CA', 'MX'])('is Letter in %p', (region) => {
    expect(getPageSize(region)).toEqual({ width: 612, height: 792 });
  });

  test.each(['GB', 'JP', null])('is A4 in %p', (region) => {
    expect(getPageSize(region)).toEqual({ width: 595, height: 842 });
  });
});
