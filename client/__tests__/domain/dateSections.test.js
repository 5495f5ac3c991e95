import { insertDateHeaders } from '../../src/domain/dateSections';
import { buildLocation } from '../support/records';
import { NOW } from '../support/services';

function getOutline(localTimes, now) {
  const locations = localTimes.map((time) =>
    buildLocation({ id: time, createdAt: new Date(time).toISOString() }),
  );
  return insertDateHeaders(locations, now).items.map((item) => item.sectionTitle ?? item.id);
}

test('sections follow local calendar days and then months', () => {
  const expected = [
    ...['Today', '2027-01-11T00:00'],
    ...['Yesterday', '2027-01-10T23:59', '2027-01-10T00:00'],
    ...['Previous 7 days', '2027-01-09T23:59', '2027-01-04T00:00'],
    ...['January 2027', '2027-01-03T23:59'],
    ...['December 2026', '2026-12-31T23:59'],
    ...['December 2025', '2025-12-01T00:00'],
  ];
  const localTimes = expected.filter((text) => /^\d/.test(text));
  expect(getOutline(localTimes, NOW)).toEqual(expected);
});

test('a 25-hour day is still yesterday', () => {
  expect(getOutline(['2026-11-01T00:10'], new Date('2026-11-02T23:50'))[0]).toBe('Yesterday');
});

test('a time after now is today', () => {
  expect(getOutline(['2027-02-01T00:00', '2027-01-11T08:00'], NOW)).toEqual([
    'Today',
    '2027-02-01T00:00',
    '2027-01-11T08:00',
  ]);
});

test('the section indexes point at the headers', () => {
  const locations = ['2027-01-11T20:00:00.000Z', '2027-01-11T19:00:00.000Z', '2026-06-15T00:00:00.000Z'].map(
    (createdAt) => buildLocation({ createdAt }),
  );
  expect(insertDateHeaders(locations, NOW).sectionIndexes).toEqual([0, 3]);
});
