// Valhalla has two matrix algorithms. One Dijkstra search from the origin answers many nearby targets several
// times faster than a bidirectional search per target, but is slow for distant targets and misses some routes.
// So Dijkstra goes first, and bidirectional search answers the rest.
const getStraightLineMeters = require('haversine-distance');
const { TRAVEL_MODES } = require('./travelModes');

/**
 * Valhalla tests the connectivity of every road that it considers for a target. Limiting it to roads at most this
 * much farther than the nearest one removes most of that work.
 */
const SEARCH_CUTOFF_MARGIN_METERS = 100;

const WALKING_METERS_PER_SECOND = 1.4;

/** The points that have a road in range, each with the distance to it as `roadOffsetMeters`. */
async function selectPointsWithRoad(engine, travelMode, points) {
  const candidates = points.filter((point) => point.straightLineMeters <= travelMode.maxStraightLineMeters);
  const offsets = await engine.measureRoadOffsets({
    costing: travelMode.costing,
    points: candidates,
    mustBeConnected: false,
  });
  candidates.forEach((point, index) => (point.roadOffsetMeters = offsets[index]));
  return candidates.filter((point) => point.roadOffsetMeters !== null);
}

function selectNearbyTargets(travelMode, targets) {
  const sortedMeters = targets.map((target) => target.straightLineMeters).sort((a, b) => a - b);
  const radiusMeters = travelMode.getDijkstraRadius(sortedMeters[Math.floor(sortedMeters.length / 2)]);
  return targets.filter((target) => target.straightLineMeters <= radiusMeters);
}

function selectUnrouted(targets) {
  return targets.filter((target) => target.route === null);
}

function getNarrowCutoffMeters(target) {
  return Math.ceil(target.roadOffsetMeters + SEARCH_CUTOFF_MARGIN_METERS);
}

function assignRoutes(targets, routes) {
  targets.forEach((target, index) => (target.route = routes[index]));
}

async function routeWithDijkstra({ engine, travelMode, origin }, nearbyTargets) {
  const farthestMeters = Math.max(0, ...nearbyTargets.map((target) => target.straightLineMeters));
  for (const pathLimitMeters of travelMode.getDijkstraPathLimits(farthestMeters)) {
    const targets = selectUnrouted(nearbyTargets);
    if (targets.length >= travelMode.minDijkstraTargetCount) {
      const routes = await engine.searchDijkstra({
        costing: travelMode.costing,
        origin,
        targets: targets.map((target) => ({ ...target, searchCutoffMeters: getNarrowCutoffMeters(target) })),
        pathLimitMeters,
      });
      assignRoutes(targets, routes);
    }
  }
}

/**
 * The unrouted nearby targets for which bidirectional search would start and end on the same roads as Dijkstra
 * search did. It could only find a route beyond the path limit, and takes several times longer to find none.
 */
async function selectUnreachable({ engine, travelMode, origin }, nearbyTargets) {
  const targets = selectUnrouted(nearbyTargets);
  if (travelMode.needsUTurns || targets.length === 0) {
    return [];
  }
  const points = [origin, ...targets];
  const offsets = await engine.measureRoadOffsets({
    costing: travelMode.costing,
    points,
    mustBeConnected: true,
  });
  const unchangedPoints = points.filter((point, index) => offsets[index] === point.roadOffsetMeters);
  return unchangedPoints.includes(origin) ? unchangedPoints.slice(1) : [];
}

/** Sets `route` on every target that has one. */
async function routeTargets(context, targets) {
  const { engine, travelMode, origin } = context;
  const nearbyTargets = selectNearbyTargets(travelMode, targets);
  await routeWithDijkstra(context, nearbyTargets);

  const unreachableTargets = await selectUnreachable(context, nearbyTargets);
  const remainingTargets = selectUnrouted(targets).filter((target) => !unreachableTargets.includes(target));
  if (remainingTargets.length > 0) {
    const routes = await engine.searchBidirectional({
      costing: travelMode.costing,
      origin,
      targets: remainingTargets,
    });
    assignRoutes(remainingTargets, routes);
  }
}

/**
 * Valhalla measures between the roads nearest to the two points, which can be less than the straight line
 * between the points themselves. The difference is added as a walk.
 */
function extendToStraightLine({ route, straightLineMeters }) {
  const meters = Math.max(Math.round(route.meters), Math.ceil(straightLineMeters));
  return { meters, seconds: Math.round(route.seconds + (meters - route.meters) / WALKING_METERS_PER_SECOND) };
}

/** @returns {Promise<Array<{meters: number, seconds: number}|null>>} One entry per point; null for no route. */
async function calculateDistances(engine, { originLat, originLng, mode, points }) {
  const travelMode = TRAVEL_MODES[mode];
  const origin = { lat: originLat, lng: originLng, straightLineMeters: 0 };
  const allTargets = points.map(({ lat, lng }) => ({
    lat,
    lng,
    straightLineMeters: getStraightLineMeters(origin, { lat, lng }),
    route: null,
  }));

  const pointsWithRoad = await selectPointsWithRoad(engine, travelMode, [origin, ...allTargets]);
  if (pointsWithRoad.includes(origin)) {
    await routeTargets({ engine, travelMode, origin }, pointsWithRoad.slice(1));
  }
  return allTargets.map((target) => target.route && extendToStraightLine(target));
}

module.exports = { calculateDistances };
