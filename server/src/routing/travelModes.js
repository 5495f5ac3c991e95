/**
 * How each travel mode is routed. All lengths are in metres; distances.js explains the two algorithms.
 *
 * - `costing`: Valhalla's name for the mode.
 * - `maxStraightLineMeters`: a point farther from the origin has no route.
 * - `minDijkstraTargetCount`: for fewer targets, bidirectional search is faster.
 * - `getDijkstraRadius(medianMeters)`: a target farther from the origin is left to bidirectional search, because
 *   the cost of a Dijkstra search grows with the area that it covers.
 * - `getDijkstraPathLimits(farthestMeters)`: the longest route of each attempt. Without a limit, one unreachable
 *   target makes the search visit the whole region.
 * - `needsUTurns`: whether some routes exist only with a U-turn, which Valhalla's Dijkstra search does not make.
 */
const TRAVEL_MODES = {
  driving: {
    costing: 'auto',
    maxStraightLineMeters: 400_000,
    minDijkstraTargetCount: 4,
    getDijkstraRadius: (medianMeters) => Math.min(3 * medianMeters + 1000, 25_000),
    // Penalties for gates and private roads keep a search running to its limit, so the first limit is tight.
    getDijkstraPathLimits: (farthestMeters) => [
      2 * farthestMeters + 1000,
      Math.min(6 * farthestMeters + 3000, 60_000),
    ],
    needsUTurns: true,
  },
  walking: {
    costing: 'pedestrian',
    maxStraightLineMeters: 50_000,
    minDijkstraTargetCount: 1,
    getDijkstraRadius: () => 25_000,
    getDijkstraPathLimits: (farthestMeters) => [Math.min(3 * farthestMeters + 20_000, 75_000)],
    needsUTurns: false,
  },
};

module.exports = { TRAVEL_MODES };
