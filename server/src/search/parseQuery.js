const { isCountryName } = require('./countryNames');
const { isNumber, splitWords } = require('./words');

const MAX_TERM_COUNT = 24;

const PROXIMITY_PHRASE =
  /\b(?:(?:near|around|close\s+to)\s+(?:me|here)\b|near\s*by\b|nearest\b|closest\b|open\s+now\b|near(?:\s+m)?$)/gi;
const UNIT_NUMBER =
  /(?:\b(?:apt|apartment|unit|suite|ste|flat|floor|fl|room|whg|wohnung)\b\.?\s*#?|#)\s*(?:[a-z]?\d+[a-z]?|[a-z])(?![\p{L}\d])|\b\d+(?:st|nd|rd|th)\s+floor\b/giu;
const FILLER_WORDS = new Set('the of and in at on near by und et y no nr'.split(' '));

/**
 * One word of a query.
 *
 * @typedef {object} Term
 * @property {string} word
 * @property {boolean} isPrefix It is the last word, which may be unfinished.
 * @property {boolean} startsSegment It is the first word of the query or follows a comma.
 * @property {'required' | 'number' | 'filler'} role A fallback search omits the terms that are not required.
 * @property {import('./alternatives').Alternative[]} [alternatives]
 */

function getRole(word, previousWord = '') {
  if (isNumber(word) || (word.length === 1 && isNumber(previousWord))) {
    return 'number';
  }
  return FILLER_WORDS.has(word) ? 'filler' : 'required';
}

function splitTerms(text) {
  const segments = text
    .split(/[,\n]/)
    .map(splitWords)
    .filter((words) => words.length > 0);
  const endsWithCountry = segments.length > 1 && isCountryName(segments.at(-1));
  return (endsWithCountry ? segments.slice(0, -1) : segments).flatMap((words) =>
    words.map((word, index) => ({ word, startsSegment: index === 0, role: getRole(word, words[index - 1]) })),
  );
}

/** @returns {Term[]} Without "near me", unit numbers and a final country, unless the query has nothing else. */
function parseQuery(query) {
  const strippedTerms = splitTerms(query.replace(PROXIMITY_PHRASE, ' ').replace(UNIT_NUMBER, ' '));
  return (strippedTerms.length > 0 ? strippedTerms : splitTerms(query))
    .slice(0, MAX_TERM_COUNT)
    .map((term, index, terms) => ({ ...term, isPrefix: index === terms.length - 1 }));
}

module.exports = { parseQuery };
