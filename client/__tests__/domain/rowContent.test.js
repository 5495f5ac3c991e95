import { compareDistances } from '../../src/domain/comparison';
import { getRowContent } from '../../src/domain/rowContent';

const buildRoadDistance = (meters) => ({ kind: 'road', meters, seconds: meters / 10 });
const buildStraightDistance = (meters) => ({ kind: 'straight', meters, seconds: null });

function getRows(...distances) {
  const comparison = compareDistances(new Map(distances.map((distance, index) => [index, distance])));
  return distances.map((distance) => getRowContent(distance, comparison, 'km', true));
}

test('the nearest road distance has the badge, and the others their difference and bar', () => {
  expect(getRows(buildRoadDistance(1200), buildRoadDistance(2400))).toMatchObject([
    { distanceText: '1.2 km', travelText: '2 min', badge: 'Nearest', barFraction: 0.5 },
    { distanceText: '2.4 km', travelText: '4 min · +1.2 km', badge: undefined, barFraction: 1 },
  ]);
});

test('straight lines are compared with each other, without a time', () => {
  expect(getRows(buildStraightDistance(100), buildStraightDistance(400))).toMatchObject([
    { distanceText: '≈ 100 m', travelText: '', badge: 'Nearest' },
    { distanceText: '≈ 400 m', travelText: '+300 m' },
  ]);
});

test('a straight line is never the nearest among road distances', () => {
  expect(getRows(buildStraightDistance(100), buildRoadDistance(600))).toMatchObject([
    { badge: undefined },
    { badge: undefined, travelText: '1 min' },
  ]);
});

test('an outdated distance is never the nearest among current ones', () => {
  const rows = getRows({ ...buildRoadDistance(800), kind: 'previous' }, buildRoadDistance(900));
  expect(rows.map(({ badge }) => badge)).toEqual([undefined, undefined]);
});

test('a straight line shows no difference to a road distance', () => {
  expect(getRows(buildRoadDistance(600), buildStraightDistance(900))[1].travelText).toBe('');
});

test('equal distances share the badge', () => {
  expect(getRows(buildRoadDistance(600), buildRoadDistance(600)).map(({ badge }) => badge)).toEqual([
    'Nearest',
    'Nearest',
  ]);
});

test('a single location has no badge', () => {
  expect(getRows(buildRoadDistance(600))[0].badge).toBeUndefined();
});

test('the starting point is not compared', () => {
  const rows = getRows(
    { kind: 'origin', meters: 0, seconds: 0 },
    buildRoadDistance(600),
    buildRoadDistance(900),
  );
  expect(rows.map(({ badge }) => badge)).toEqual(['Start', 'Nearest', undefined]);
});
