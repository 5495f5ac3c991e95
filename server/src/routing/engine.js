const getStraightLineMeters = require('haversine-distance');
const { createActor } = require('./actors');

/** A point farther than this from every road has no route. Valhalla's default is 35 km. */
const MAX_ROAD_OFFSET_METERS = 3000;

/**
 * Valhalla offers a farther road as well when the nearest one leads to fewer junctions than this. Counting them
 * takes most of the time of a small matrix, so the Dijkstra search counts fewer than Valhalla's default.
 */
const DEFAULT_REACHABILITY = 50;
const DIJKSTRA_REACHABILITY = 10;

/** 170: the target is on another land mass. 430: its search took too many steps. Other errors are faults. */
const TARGET_ERROR_CODES = [170, 430];

function adjustCommonConfig(config) {
  config.loki.service_defaults.search_cutoff = MAX_ROAD_OFFSET_METERS;
  // Search limits derive from this value. An origin whose nearest road is disconnected starts with up to 12 hours
  // of cost, which is beyond the limit that the default of 400 km gives.
  config.service_limits.auto.max_matrix_distance = 1_000_000;
}

function adjustDijkstraConfig(config) {
  adjustCommonConfig(config);
  config.thor.source_to_target_algorithm = 'timedistancematrix';
  config.loki.service_defaults.minimum_reachability = DIJKSTRA_REACHABILITY;
  // Every call clears a priority queue whose size is proportional to this value (default 200 km).
  config.service_limits.pedestrian.max_matrix_distance = 80_000;
}

function adjustBidirectionalConfig(config) {
  adjustCommonConfig(config);
  config.thor.source_to_target_algorithm = 'costmatrix';
  // The second pass allows destination-only and private roads in the middle of a route.
  config.thor.costmatrix.allow_second_pass = true;
}

function toLocation({ lat, lng, searchCutoffMeters }) {
  return { lat, lon: lng, search_cutoff: searchCutoffMeters };
}

/** The distance to the farthest of the `edges` that `locate` offers for `point`, or null if it offers none. */
function getRoadOffsetMeters(point, edges) {
  const offsets = edges.map((edge) =>
    getStraightLineMeters(point, { lat: edge.correlated_lat, lng: edge.correlated_lon }),
  );
  return offsets.length > 0 ? Math.max(...offsets) : null;
}

/** Valhalla rejects a whole matrix for one bad target, so such a matrix is halved until that target is alone. */
async function requestMatrix(actor, options, targets) {
  try {
    const matrix = await actor.matrix({ ...options, targets: targets.map(toLocation) });
    // Only `time` tells an unreachable target reliably: its `distance` can be 0.
    return matrix.sources_to_targets[0].map(({ distance, time }) =>
      time === null ? null : { meters: distance * 1000, seconds: time },
    );
  } catch (error) {
    if (!TARGET_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    if (targets.length === 1) {
      return [null];
    }
    const middleIndex = Math.floor(targets.length / 2);
    return [
      ...(await requestMatrix(actor, options, targets.slice(0, middleIndex))),
      ...(await requestMatrix(actor, options, targets.slice(middleIndex))),
    ];
  }
}

/**
 * The Valhalla calls that distances.js needs, in metres and `{lat, lng}` points. A point may carry
 * `searchCutoffMeters` to narrow the search for its road. Every result has one entry per point, in order.
 */
function createEngine(archivePath) {
  const dijkstraActor = createActor(archivePath, adjustDijkstraConfig);
  const bidirectionalActor = createActor(archivePath, adjustBidirectionalConfig);

  /**
   * The distance from each point to its nearest road, or null if it has none. With `mustBeConnected`, to the
   * nearest road that bidirectional search considers connected, if one is in range.
   */
  async function measureRoadOffsets({ costing, points, mustBeConnected }) {
    const locations = points.map(({ lat, lng }) => ({
      ...toLocation({ lat, lng }),
      minimum_reachability: mustBeConnected ? DEFAULT_REACHABILITY : 0,
    }));
    const results = await dijkstraActor.locate({ costing, locations });
    return results.map(({ edges }, index) => getRoadOffsetMeters(points[index], edges));
  }

  function searchDijkstra({ costing, origin, targets, pathLimitMeters }) {
    const options = {
      costing,
      sources: [toLocation(origin)],
      expansion_max_distance: Math.ceil(pathLimitMeters),
    };
    return requestMatrix(dijkstraActor, options, targets);
  }

  function searchBidirectional({ costing, origin, targets }) {
    return requestMatrix(bidirectionalActor, { costing, sources: [toLocation(origin)] }, targets);
  }

  return { measureRoadOffsets, searchDijkstra, searchBidirectional };
}

module.exports = { MAX_ROAD_OFFSET_METERS, createEngine, getRoadOffsetMeters };
