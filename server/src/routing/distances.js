// Valhalla has two matrix algorithms. One Dijkstra search from the origin answers many nearby targets several
// times faster than a bidirectional search per target, but is slow for distant targets and misses some routes.
// So Dijkstra goes first, and bidirectional search answers the rest.
const getStraightLineMeters = require('haversine-distance');
const { TRAVEL_MODES } = require('./travelModes');

/** Valhalla throws at the North Pole, and searches slowly near both poles. No road lies beyond this latitude. */
const MAX_LATITUDE = 89;

/**
 * Valhalla tests the connectivity of every road that it considers for a target. Limiting it to roads at most this
 * much farther than the nearest one removes most of that work.
 */
const SEARCH_CUTOFF_MARGIN_METERS = 100;

const WALKING_METERS_PER_SECOND = 1.4;

/** The points that can have a route, each with its `index` in `points` and `route: null`. */
async function selectTargets({ engine, travelMode, origin }, points) {
  if (Math.abs(origin.lat) > MAX_LATITUDE) {
    return [];
  }
  const candidates = points
    .map(({ lat, lng }, index) => ({ lat, lng, index, route: null }))
    .map((point) => ({ ...point, straightLineMeters: getStraightLineMeters(origin, point) }))
    .filter((point) => point.straightLineMeters <= travelMode.maxStraightLineMeters)
    .filter((point) => Math.abs(point.lat) <= MAX_LATITUDE);
  const [originOffset, ...offsets] = await engine.measureRoadOffsets({
    costing: travelMode.costing,
    points: [origin, ...candidates],
    mustBeConnected: false,
  });
  return candidates
    .map((point, index) => ({ ...point, roadOffsetMeters: offsets[index] }))
    .filter((point) => originOffset !== null && point.roadOffsetMeters !== null);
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

/** The nearby targets that no other search would reach either. Proving that again would double the time. */
async function selectUnreachable({ engine, travelMode }, nearbyTargets) {
  const targets = selectUnrouted(nearbyTargets);
  if (travelMode.needsUTurns || targets.length === 0) {
    return [];
  }
  const offsets = await engine.measureRoadOffsets({
    costing: travelMode.costing,
    points: targets,
    mustBeConnected: true,
  });
  return targets.filter((target, index) => offsets[index] <= getNarrowCutoffMeters(target));
}

async function routeBidirectionally({ engine, travelMode, origin }, targets) {
  if (targets.length > 0) {
    assignRoutes(targets, await engine.searchBidirectional({ costing: travelMode.costing, origin, targets }));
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
  const context = { engine, travelMode: TRAVEL_MODES[mode], origin: { lat: originLat, lng: originLng } };
  const targets = await selectTargets(context, points);
  const nearbyTargets = selectNearbyTargets(context.travelMode, targets);

  await routeWithDijkstra(context, nearbyTargets);
  const unreachableTargets = await selectUnreachable(context, nearbyTargets);
  await routeBidirectionally(
    context,
    selectUnrouted(targets).filter((target) => !unreachableTargets.includes(target)),
  );

  return points.map((point, index) => {
    const target = targets.find((candidate) => candidate.index === index);
    return target?.route ? extendToStraightLine(target) : null;
  });
}

module.exports = { calculateDistances };
