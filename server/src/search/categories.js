const allPresets = require('@openstreetmap/id-tagging-schema/dist/presets.min.json');

const CATEGORY_ID =
  /^(amenity|shop|tourism|leisure|office|craft|healthcare|education|historic|public_transport\/station|railway\/(station|halt|tram_stop|subway_entrance)$|highway\/bus_stop|aeroway\/aerodrome|natural\/(beach|peak)$|landuse\/cemetery)/;

function isSearchable([id, { tags, locationSet }]) {
  const isWorldwide = locationSet?.include?.includes('Planet') ?? true;
  const isSpecific =
    !Object.values(tags).some((value) => ['*', 'vacant'].includes(value)) && !id.endsWith('/yes');
  return CATEGORY_ID.test(id) && isWorldwide && isSpecific;
}

/** Presets of the OpenStreetMap tagging schema that describe a destination, as `{id, tags}`. */
const CATEGORIES = Object.entries(allPresets)
  .filter(isSearchable)
  .map(([id, { tags }]) => ({ id, tags }));

/** @returns {Record<string, {name?: string, aliases?: string, terms?: string}>} By category id. */
function loadTranslations(locale) {
  return require(`@openstreetmap/id-tagging-schema/dist/translations/${locale}.min.json`)[locale].presets
    .presets;
}

/** A category is indexed as one more word of a place's name. `splitWords` never produces the marker. */
function toCategoryWord(categoryId) {
  return `#${categoryId}`;
}

function isCategoryWord(word) {
  return word.startsWith('#');
}

module.exports = { CATEGORIES, isCategoryWord, loadTranslations, toCategoryWord };
