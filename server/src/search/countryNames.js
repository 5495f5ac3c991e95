const { splitWords } = require('./words');

const LOCALES = ['en', 'de', 'fr', 'es', 'it'];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const REGION_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

function listCountryNames(locale) {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
  return REGION_CODES.flatMap((code) => displayNames.of(code) ?? []);
}

const COUNTRY_KEYS = new Set(
  [...LOCALES.flatMap(listCountryNames), 'USA', 'US', 'United States of America', 'UK'].map((name) =>
    splitWords(name).join(''),
  ),
);

/** Places are not indexed by country, so a pasted address is searched without its country. */
function isCountryName(words) {
  return COUNTRY_KEYS.has(words.join(''));
}

module.exports = { isCountryName };
