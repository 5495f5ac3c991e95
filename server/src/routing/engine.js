const getStraightLineMeters = require('haversine-distance');
const { createActor } = require('./actors');

/** A point farther than this from every road has no route. Valhalla's default is 35 km. */
const MAX_ROAD_OFFSET_METERS = 3000;

/**
 * Valhalla derives its search limits from this value, and adds up to 12 hours of cost to an origin whose nearest
 * road is disconnected. The default of 400 km ends the Dijkstra search before such an origin is expanded.
 */
const DRIVING_MATRIX_LIMIT_METERS = 1_000_000;

/**
 * Valhalla offers a farther road as well when the nearest one leads to fewer junctions than `minimum_reachability`.
 * Counting them takes most of the time of a small matrix, so the Dijkstra search counts fewer than the default.
 */
const DEFAULT_REACHABILITY = 50;
const DIJKSTRA_REACHABILITY = 10;

function createMatrixActor(archivePath, algorithm, minimumReachability) {
  return createActor(archivePath, (config) => {
    config.loki.service_defaults.minimum_reachability = minimumReachability;
    config.loki.service_defaults.search_cutoff = MAX_ROAD_OFFSET_METERS;
    config.service_limits.auto.max_matrix_distance = DRIVING_MATRIX_LIMIT_METERS;
    config.thor.source_to_target_algorithm = algorithm;
    // The second pass allows destination-only and private roads in the middle of a route.
    config.thor.costmatrix.allow_second_pass = true;
  });
}

function toLocation({ lat, lng, searchCutoffMeters }) {
  return { lat, lon: lng, search_cutoff: searchCutoffMeters };
}

/**
 * Valhalla rejects a whole matrix for one bad target (for example code 170, on another land mass), so a
 * rejected matrix is halved until that target is alone.
 */
async function requestMatrix(actor, options, targets) {
  try {
    const matrix = await actor.matrix({ ...options, targets: targets.map(toLocation) });
    // Only `time` tells an unreachable target reliably: its `distance` can be 0.
    return matrix.sources_to_targets[0].map(({ distance, time }) =>
      time === null ? null : { meters: distance * 1000, seconds: time },
    );
  } catch (error) {
    if (error.name !== 'ValhallaError') {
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
  const dijkstraActor = createMatrixActor(archivePath, 'timedistancematrix', DIJKSTRA_REACHABILITY);
  const bidirectionalActor = createMatrixActor(archivePath, 'costmatrix', DEFAULT_REACHABILITY);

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
    return results.map(({ edges }, index) => {
      const offsets = edges.map((edge) =>
        getStraightLineMeters(points[index], { lat: edge.correlated_lat, lng: edge.correlated_lon }),
      );
      return offsets.length > 0 ? Math.max(...offsets) : null;
    });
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

module.exports = { createEngine };
