const { reverseGeocode } = require('./reverseGeocode');
const { searchPlaces } = require('./searchPlaces');

const STATUS_STATEMENT = { name: 'check-places', text: 'SELECT FROM map_data.places LIMIT 0' };

/** Search and reverse lookup on the region imported into `database`. */
function createGeocoder(database) {
  async function getStatus() {
    try {
      await database.queryRows(STATUS_STATEMENT);
      return { isReady: true, reason: null };
    } catch (error) {
      return { isReady: false, reason: error.message };
    }
  }

  return {
    searchPlaces: (query, bias) => searchPlaces(database, query, bias),
    reverseGeocode: (point) => reverseGeocode(database, point),
    getStatus,
  };
}

module.exports = { createGeocoder };
