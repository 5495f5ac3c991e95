const addressFormatter = require('@fragaria/address-formatter');

const PLACEHOLDERS = { houseNumber: '1111', road: 'ROAD', postcode: '22222', city: 'CITY', state: 'STATE' };
const FIELDS_BY_PLACEHOLDER = new Map(Object.entries(PLACEHOLDERS).map(([field, text]) => [text, field]));
const PLACEHOLDER = new RegExp(Object.values(PLACEHOLDERS).join('|'), 'g');

/** The formatter takes longer than the rest of a place's import, so it runs once per country and set of fields. */
const layouts = new Map();

/**
 * One line in the order that `countryCode` uses; empty if `parts` is.
 *
 * @param {{houseNumber?: string, road?: string, postcode?: string, city?: string, state?: string}} parts
 */
function formatAddress(parts, countryCode) {
  const fields = Object.keys(PLACEHOLDERS).filter((field) => parts[field]);
  if (fields.length === 0) {
    return '';
  }
  const layoutKey = [countryCode, ...fields].join();
  if (!layouts.has(layoutKey)) {
    const placeholders = Object.fromEntries(fields.map((field) => [field, PLACEHOLDERS[field]]));
    layouts.set(
      layoutKey,
      addressFormatter.format(placeholders, { countryCode, output: 'array' }).join(', '),
    );
  }
  return layouts
    .get(layoutKey)
    .replace(PLACEHOLDER, (placeholder) => parts[FIELDS_BY_PLACEHOLDER.get(placeholder)]);
}

module.exports = { formatAddress };
