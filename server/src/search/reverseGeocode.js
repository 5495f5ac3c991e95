const ADDRESS_RADIUS_METERS = 50;
const STREET_RADIUS_METERS = 1000;

/** Of several outlines that contain the point, such as a campus and a building on it, the smallest wins. */
const REVERSE_STATEMENT = {
  name: 'reverse-geocode',
  text: `
    SELECT address FROM map_data.places WHERE id = coalesce(
      (SELECT place_id FROM map_data.address_outlines
       WHERE ST_DWithin(outline, $1::geography, ${ADDRESS_RADIUS_METERS}, false)
       ORDER BY ST_Distance(outline, $1::geography, false), ST_Area(outline::geometry) LIMIT 1),
      (SELECT place_id FROM map_data.street_lines
       WHERE ST_DWithin(line, $1::geography, ${STREET_RADIUS_METERS}, false)
       ORDER BY line <-> $1::geography LIMIT 1)
    )`,
};

/** The nearest address, else the nearest street, else an empty string. */
async function reverseGeocode(database, { lat, lng }) {
  const [place] = await database.queryRows(REVERSE_STATEMENT, [`POINT(${lng} ${lat})`]);
  return place?.address ?? '';
}

module.exports = { reverseGeocode };
