const { matchCategories } = require('./matchCategories');

/**
 * By `place` tag. `prominence` divides a place's distance in the ranking. In each tier, a place belongs to the
 * settlement that is nearest relative to `radiusMeters`. The area with the lowest `cityRank` is its city.
 */
const PLACE_TYPES = {
  country: { prominence: 500 },
  state: { prominence: 500 },
  city: { prominence: 500, tiers: ['city', 'town'], radiusMeters: 12_000, cityRank: 2 },
  town: { prominence: 50, tiers: ['town'], radiusMeters: 5000, cityRank: 2 },
  village: { prominence: 10, tiers: ['town'], radiusMeters: 2500, cityRank: 2 },
  hamlet: { prominence: 2, tiers: ['district'], radiusMeters: 700 },
  suburb: { prominence: 5, tiers: ['district'], radiusMeters: 2000 },
  neighbourhood: { prominence: 2, tiers: ['district'], radiusMeters: 800 },
};
/** By `admin_level`; level 8 is the municipality in most countries. */
const BOUNDARY_CITY_RANKS = { 8: 1, 7: 3, 6: 4 };
const COUNTRY_ADMIN_LEVEL = '2';

/** Categories that people look for even where the place has no name: most, except street furniture. */
const UNNAMED_CATEGORY_ID =
  /^(shop|healthcare|amenity\/(?!bench|waste|parking_|bicycle_parking|shelter|hunting_stand|vending_machine|grit_bin|clock|letter_box|trolley_bay|loading_dock|lounger)|leisure\/(playground|park|dog_park|fitness_centre|sports_centre)$|tourism\/(hotel|museum|viewpoint|camp_site|picnic_site)$)/;
/** Named lines with these keys, such as tracks and cables, are not destinations. */
const IGNORED_LINE_KEYS = ['highway', 'public_transport', 'railway', 'power', 'boundary', 'route', 'barrier'];
const NON_STREET_HIGHWAYS = ['proposed', 'platform', 'bus_stop', 'services', 'rest_area', 'elevator'];

function hasAddress(tags) {
  return Boolean(tags['addr:housenumber'] && (tags['addr:street'] ?? tags['addr:place']));
}

function isClosed({ coordinates }) {
  return coordinates[0].every((value, index) => value === coordinates.at(-1)[index]);
}

/** osmium exports a closed way both as a line and as a polygon; one of the two is kept. */
function getKind(tags, geometry) {
  const isStreet = tags.highway && !NON_STREET_HIGHWAYS.includes(tags.highway) && geometry.type !== 'Point';
  if (isStreet) {
    const isLine = geometry.type === 'LineString';
    return tags.name && (isLine || tags.area === 'yes' || tags['@type'] === 'relation') ? 'street' : null;
  }
  if (geometry.type === 'LineString') {
    const isIgnored = isClosed(geometry) || IGNORED_LINE_KEYS.some((key) => key in tags);
    return tags.name && !isIgnored ? 'line' : null;
  }
  if (tags.name && (Object.hasOwn(PLACE_TYPES, tags.place) || tags.boundary === 'administrative')) {
    return 'area';
  }
  const isPublic = !['private', 'no'].includes(tags.access);
  const isPlace = tags.name || hasAddress(tags) || (isPublic && hasUnnamedCategory(tags));
  return isPlace ? 'place' : null;
}

function hasUnnamedCategory(tags) {
  return matchCategories(tags).some((id) => UNNAMED_CATEGORY_ID.test(id));
}

function describeArea(tags) {
  if (tags.boundary !== 'administrative') {
    return PLACE_TYPES[tags.place];
  }
  const level = tags.admin_level;
  return level === COUNTRY_ADMIN_LEVEL
    ? {}
    : { tiers: [`level ${level}`], cityRank: BOUNDARY_CITY_RANKS[level] };
}

function getProminence(tags) {
  if (Object.hasOwn(PLACE_TYPES, tags.place)) {
    return PLACE_TYPES[tags.place].prominence;
  }
  if (tags.iata) {
    return PLACE_TYPES.town.prominence;
  }
  return tags.boundary === 'administrative' || tags.railway === 'station' ? 2 : 1;
}

/** A row of the `features` table, or null for a GeoJSON feature that is not searchable. */
function classifyFeature({ properties, geometry }) {
  const { '@id': id, ...tags } = properties;
  const kind = getKind(tags, geometry);
  if (!kind) {
    return null;
  }
  const area = kind === 'area' ? describeArea(tags) : {};
  return {
    source_ref: `${tags['@type']}/${id}`,
    kind,
    has_address: kind === 'place' && hasAddress(tags),
    prominence: kind === 'street' || kind === 'line' ? 1 : getProminence(tags),
    tiers: area.tiers && JSON.stringify(area.tiers),
    radius_meters: area.radiusMeters,
    city_rank: area.cityRank,
    tags: JSON.stringify(tags),
    shape: JSON.stringify(geometry),
  };
}

module.exports = { classifyFeature };
