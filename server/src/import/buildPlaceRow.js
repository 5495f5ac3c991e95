const { iso1A2Code } = require('@rapideditor/country-coder');
const { toCategoryWord } = require('../search/categories');
const { listLexemes, listPlaceScopes } = require('../search/lexemes');
const { listSpellings, splitWords } = require('../search/words');
const { formatAddress } = require('./formatAddress');
const { getCategoryName, matchCategories } = require('./matchCategories');

const NAME_KEY = /^((alt|short|official|loc|int)_name|name:[a-z]{2,3}(-\w+)?|brand|iata)$/;
const AREA_KEYS = ['addr:postcode', 'addr:suburb', 'addr:city', 'addr:state'];
/** A name of initials, such as "H&M", is also indexed as one word. */
const INITIALS = /^\p{L}{1,2}( \p{L}){1,4}$/u;

const MUNICIPALITY_ADMIN_LEVEL = 8;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function listNameSpellings(name, tags) {
  const otherNames = Object.keys(tags)
    .filter((key) => NAME_KEY.test(key))
    .flatMap((key) => tags[key].split(';'));
  const spellings = listSpellings([name, ...otherNames].filter(Boolean));
  const initials = spellings.filter((words) => INITIALS.test(words.join(' ')));
  return [...spellings, ...initials.map((words) => [words.join('')])];
}

/** The nearest street stands in for a missing one, but never together with a house number. */
function getAddressParts({ kind, tags, has_address: hasAddress, nearest_street: nearestStreet, city }) {
  return {
    houseNumber: hasAddress ? tags['addr:housenumber'] : undefined,
    road: kind === 'street' ? tags.name : (tags['addr:street'] ?? tags['addr:place'] ?? nearestStreet),
    postcode: tags['addr:postcode'],
    city: tags['addr:city'] ?? city,
    state: tags['addr:state'],
  };
}

/** "Greenleaf Bank ATM", "Playground" or "12 Main Street". */
function describeUnnamedPlace({ tags, categoryIds, parts: { houseNumber, road }, countryCode }) {
  return categoryIds.length > 0
    ? [tags.brand ?? tags.operator, getCategoryName(categoryIds)].filter(Boolean).join(' ')
    : formatAddress({ houseNumber, road }, countryCode);
}

/** The address of a settlement or boundary, and of a place with no street or city. */
function describeSurroundings({ tags, city, state }, countryCode) {
  const isLargerThanCity =
    Number(tags.admin_level) < MUNICIPALITY_ADMIN_LEVEL || ['country', 'state'].includes(tags.place);
  return [...new Set([!isLargerThanCity && city, state, countryCode && countryNames.of(countryCode)])]
    .filter((areaName) => areaName && areaName !== tags.name)
    .join(', ');
}

/** Turns a row of `located_features` into a row of `places`. */
function buildPlaceRow(feature) {
  const { id, source_ref, kind, tags, lat, lng, prominence, area_names: areaNames } = feature;
  const countryCode = iso1A2Code([lng, lat]) ?? undefined;
  const categoryIds = matchCategories(tags);
  const parts = getAddressParts(feature);
  const name = tags.name ?? describeUnnamedPlace({ tags, categoryIds, parts, countryCode });

  const words = {
    names: listNameSpellings(tags.name ?? (categoryIds.length > 0 && tags.operator && name), tags),
    categories: categoryIds.map(toCategoryWord),
    houseNumber: splitWords(parts.houseNumber ?? ''),
    streets: kind === 'street' || !parts.road ? [] : listSpellings([parts.road]),
    areas: [
      ...new Set(listSpellings([...AREA_KEYS.map((key) => tags[key]), ...areaNames].filter(Boolean)).flat()),
    ],
  };

  return {
    id,
    source_ref,
    name,
    name_key: splitWords(name).join(' '),
    address:
      (kind !== 'area' && formatAddress(parts, countryCode)) || describeSurroundings(feature, countryCode),
    lat,
    lng,
    prominence,
    words: JSON.stringify(words),
    lexemes: listLexemes(words).join(' '),
    scopes: `{${listPlaceScopes({ lat, lng }, prominence > 1).join(',')}}`,
  };
}

module.exports = { buildPlaceRow };
