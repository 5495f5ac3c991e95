const getStraightLineMeters = require('haversine-distance');
const { createActor } = require('./actors');

const COSTINGS = { driving: 'auto', walking: 'pedestrian' };

function createDistanceCalculator(archivePath) {
  const actor = createActor(archivePath, (config) => {
    config.loki.service_defaults.search_cutoff = 1000;
    config.thor.costmatrix.allow_second_pass = true;
  });

  async function calculateDistance(origin, point, mode) {
    try {
      const matrix = await actor.matrix({
        costing: COSTINGS[mode],
        sources: [{ lat: origin.lat, lon: origin.lng }],
        targets: [{ lat: point.lat, lon: point.lng }],
      });
      const { time, distance } = matrix.sources_to_targets[0][0];
      const meters = Math.ceil(Math.max(distance * 1000, getStraightLineMeters(origin, point)));
      return time === null ? null : { meters, seconds: time };
    } catch (error) {
      if (error.name === 'ValhallaError') {
        return null;
      }
      throw error;
    }
  }

  return ({ originLat, originLng, mode, points }) =>
    Promise.all(points.map((point) => calculateDistance({ lat: originLat, lng: originLng }, point, mode)));
}

module.exports = { createDistanceCalculator };
