const getStraightLineMeters = require('haversine-distance');
const { createRouter } = require('../../src/routing/router');
const { TOWN } = require('../fixtures/town');
const { COUNTY } = require('./support/county');
const { buildRequest, setUpRegions } = require('./support/regions');

const MODES = ['driving', 'walking'];
const NORTH_POLE = { lat: 90, lng: 180 };

const regions = setUpRegions();
const routers = {};

beforeAll(async () => {
  routers.town = createRouter({ dataDirectory: await regions.buildTown() });
  routers.county = createRouter({ dataDirectory: await regions.buildCounty() });
});

afterAll(() => Promise.all(Object.values(routers).map((router) => router.close())));

function getDistances(regionName, origin, mode, points) {
  return routers[regionName].getDistances(buildRequest(origin, mode, points));
}

/** Matches a route within 50 m of `expectedMeters`. */
function matchRoute(expectedMeters) {
  return { meters: expect.closeTo(expectedMeters, -2), seconds: expect.any(Number) };
}

// When driving, one point is routed by bidirectional search and a full request by Dijkstra search.
describe.each([1, 24])('in a request for %i point(s)', (pointCount) => {
  async function getDistance(regionName, origin, mode, point) {
    const distances = await getDistances(regionName, origin, mode, Array(pointCount).fill(point));
    return distances.at(-1);
  }

  test('a drive along one street has its length and duration', async () => {
    expect(await getDistance('town', TOWN.centre, 'driving', TOWN.cafeOnMainStreet)).toEqual({
      meters: expect.closeTo(547, -1),
      seconds: expect.closeTo(56, -1),
    });
  });

  test('a car follows a one-way street', async () => {
    expect(await getDistance('town', TOWN.oneWayStart, 'driving', TOWN.oneWayEnd)).toEqual(matchRoute(310));
  });

  test('a car goes round the block instead of against a one-way street', async () => {
    expect(await getDistance('town', TOWN.oneWayEnd, 'driving', TOWN.oneWayStart)).toEqual(matchRoute(1200));
  });

  test('a pedestrian walks against a one-way street', async () => {
    expect(await getDistance('town', TOWN.oneWayEnd, 'walking', TOWN.oneWayStart)).toEqual(matchRoute(310));
  });

  test.each([
    ['walking', 540],
    ['driving', 760],
  ])('only pedestrians use the footpath: %s is %i m', async (mode, expectedMeters) => {
    expect(await getDistance('town', TOWN.centre, mode, TOWN.footpathEnd)).toEqual(
      matchRoute(expectedMeters),
    );
  });

  test('a route that needs a destination-only road is found', async () => {
    expect(
      await getDistance('county', COUNTY.gridCorner, 'driving', COUNTY.beyondDestinationOnlyRoad),
    ).toEqual(matchRoute(3290));
  });

  test('a route that needs a U-turn is found', async () => {
    expect(await getDistance('county', COUNTY.gridStreet, 'driving', COUNTY.beyondUTurn)).toEqual(
      matchRoute(1770),
    );
  });

  describe.each(MODES)('%s', (mode) => {
    test('the route across the river uses the bridge', async () => {
      expect(await getDistance('town', TOWN.centre, mode, TOWN.cafeAcrossRiver)).toEqual(matchRoute(2985));
    });

    test('the origin itself is 0 m away', async () => {
      expect(await getDistance('town', TOWN.house, mode, TOWN.house)).toEqual({ meters: 0, seconds: 0 });
    });

    test('an unreachable island has no route instead of 0 m', async () => {
      expect(await getDistance('town', TOWN.centre, mode, TOWN.cafeOnIsland)).toBeNull();
    });

    test('a point 9 km from the nearest road has no route', async () => {
      expect(await getDistance('town', TOWN.centre, mode, TOWN.wilderness)).toBeNull();
    });

    test('two points beside the same spot of a road are the straight line apart, on foot', async () => {
      const origin = { lat: 45.523, lng: -122.685 };
      const point = { lat: 45.523, lng: -122.6936 };

      expect(await getDistance('town', origin, mode, point)).toEqual({
        meters: Math.ceil(getStraightLineMeters(origin, point)),
        seconds: expect.closeTo(480, -1),
      });
    });

    test('a point on a disconnected road is reached by the nearest connected one', async () => {
      expect(await getDistance('county', COUNTY.gridStreet, mode, COUNTY.disconnectedRoad)).toEqual(
        matchRoute(740),
      );
    });

    test('an origin on a disconnected road starts on the nearest connected one', async () => {
      expect(await getDistance('county', COUNTY.disconnectedRoad, mode, COUNTY.gridStreet)).toEqual(
        matchRoute(740),
      );
    });

    test('a point 33 km away has a route', async () => {
      expect(await getDistance('county', COUNTY.gridCorner, mode, COUNTY.endOfHighway)).toEqual(
        matchRoute(33_400),
      );
    });
  });
});

describe.each(MODES)('%s', (mode) => {
  test.each([
    ['far from every road', { lat: 10.1, lng: 10.3 }],
    ['on another land mass', COUNTY.otherLandMass],
    ['beyond the distance limit', COUNTY.otherCountry],
    ['at the North Pole', NORTH_POLE],
    ['on the antimeridian', { lat: 10, lng: -180 }],
  ])('a point %s does not fail the other points', async (description, badPoint) => {
    const goodPoints = [
      COUNTY.gridStreet,
      COUNTY.disconnectedRoad,
      COUNTY.beyondUTurn,
      COUNTY.beyondDestinationOnlyRoad,
      COUNTY.endOfHighway,
    ];
    const goodDistances = await getDistances('county', COUNTY.gridCorner, mode, goodPoints);

    const distances = await getDistances(
      'county',
      COUNTY.gridCorner,
      mode,
      goodPoints.toSpliced(2, 0, badPoint),
    );

    expect(distances).toEqual(goodDistances.map(({ meters }) => matchRoute(meters)).toSpliced(2, 0, null));
  });

  test.each([
    ['far from every road', TOWN.wilderness],
    ['at the North Pole', NORTH_POLE],
  ])('an origin %s has no routes', async (description, origin) => {
    expect(await getDistances('town', origin, mode, [TOWN.centre, NORTH_POLE])).toEqual([null, null]);
  });

  test('results are in the order of the points', async () => {
    const points = [TOWN.bridge, TOWN.cafeOnIsland, TOWN.house, TOWN.cafeAcrossRiver, TOWN.cafeOnMainStreet];

    expect(await getDistances('town', TOWN.centre, mode, points)).toEqual([
      matchRoute(1570),
      null,
      matchRoute(157),
      matchRoute(2985),
      matchRoute(547),
    ]);
  });

  test('no distance is shorter than the straight line', async () => {
    const points = Array.from({ length: 24 }, (unused, index) => ({
      lat: 45.514 + (index % 6) * 0.005,
      lng: -122.695 + Math.floor(index / 6) * 0.01,
    }));

    for (const origin of points) {
      const distances = await getDistances('town', origin, mode, points);
      distances.forEach((distance, index) => {
        expect(distance.meters).toBeGreaterThanOrEqual(getStraightLineMeters(origin, points[index]));
      });
    }
  });
});
