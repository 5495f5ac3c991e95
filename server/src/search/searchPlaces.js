const { correctTerms, resolveTerms } = require('./alternatives');
const { findCandidates } = require('./candidates');
const { takeDistinctPlaces } = require('./duplicates');
const { parseQuery } = require('./parseQuery');
const { rankPlaces } = require('./ranking');

const MAX_RESULT_COUNT = 10;
const GOOD_MATCH_METERS = 50_000;
/** Allows an unfinished word, a category or a city, but not a word that is only in the place's street. */
const GOOD_TERM_COST = 0.3;
/** Allows the street and number too, as in "Ferry Café, 2 Eastbank Road". */
const GOOD_TERM_COST_AFTER_WHOLE_NAME = 0.45;

/** Allows one typo in four letters and no more, so that nonsense is not corrected into a match. */
const MAX_COST_PER_LETTER = 0.14;

function isRequired({ role }) {
  return role === 'required';
}

function isWholeTitle({ coverage }) {
  return coverage === 1;
}

/** No fallback is tried once a place is a good match. */
function isGoodMatch(place) {
  const isWholeName = place.title.kind === 'name' && isWholeTitle(place);
  return (
    Math.max(...place.termCosts) <= (isWholeName ? GOOD_TERM_COST_AFTER_WHOLE_NAME : GOOD_TERM_COST) &&
    place.distanceMeters / place.prominence <= GOOD_MATCH_METERS
  );
}

function rankPlausiblePlaces(terms, candidates) {
  const letterCount = [...new Set(terms.map(({ word }) => word))].join('').length;
  return rankPlaces(terms, candidates).filter(
    ({ termCosts }) => termCosts.reduce((sum, cost) => sum + cost) <= letterCount * MAX_COST_PER_LETTER,
  );
}

/** Finds the street of an unmapped house number, and places that lack a typed postcode or filler word. */
function findByRequiredTerms(database, terms, bias) {
  return findCandidates(database, {
    terms: terms.filter(isRequired),
    optionalTerms: terms.filter(({ role }) => role === 'number'),
    bias,
  });
}

/**
 * Drops words from the end, where a pasted address names areas that the data may lack, until what remains is a
 * place's whole title. Part of a title is accepted only before a comma, so that nonsense finds nothing.
 */
async function searchLeadingTerms(database, terms, bias) {
  let partialMatches = [];
  for (let count = terms.length - 1; count > 0; count -= 1) {
    const { role, startsSegment } = terms[count];
    if (role === 'required' || startsSegment) {
      const leadingTerms = terms.slice(0, count);
      const places = rankPlausiblePlaces(
        leadingTerms,
        await findByRequiredTerms(database, leadingTerms, bias),
      );
      if (places.some(isWholeTitle)) {
        return places;
      }
      if (startsSegment && partialMatches.length === 0) {
        partialMatches = places;
      }
    }
  }
  return partialMatches;
}

/** Drops a name before an address, as in "Unmapped Ltd, 12 Main Street". */
async function searchTrailingAddress(database, terms, bias) {
  const addressStart = terms.findIndex(({ startsSegment }, index) => startsSegment && index > 0);
  const addressTerms = addressStart > 0 ? terms.slice(addressStart) : [];
  const isAddress = ['number', 'required'].every((role) => addressTerms.some((term) => term.role === role));
  return isAddress ? searchTerms(database, addressTerms, bias) : [];
}

/** Tries the terms as typed, then each fallback only after a miss. */
async function searchTerms(database, typedTerms, bias) {
  const resolvedTerms = await resolveTerms(database, typedTerms);
  const candidates = await findCandidates(database, { terms: resolvedTerms, bias });
  const literalPlaces = rankPlaces(resolvedTerms, candidates);
  if (literalPlaces.some(isGoodMatch)) {
    return literalPlaces;
  }

  const terms = await correctTerms(database, resolvedTerms);
  const canOmitTerms = terms.some(isRequired) && !terms.every(isRequired);
  const partialMatches = canOmitTerms ? await findByRequiredTerms(database, terms, bias) : [];
  // If the required terms match nothing, neither do all terms.
  const completeMatches =
    canOmitTerms && partialMatches.length === 0 ? [] : await findCandidates(database, { terms, bias });
  const places = rankPlausiblePlaces(terms, [...candidates, ...completeMatches, ...partialMatches]);
  if (completeMatches.length > 0 || places.some(isWholeTitle)) {
    return places;
  }

  const looserPlaces = [...(await searchLeadingTerms(database, terms, bias)), ...places];
  return looserPlaces.length > 0 ? looserPlaces : searchTrailingAddress(database, typedTerms, bias);
}

/**
 * @param {{lat: number, lng: number} | null} bias
 * @returns {Promise<Array<{name: string, address: string, lat: number, lng: number, sourceRef: string}>>}
 */
async function searchPlaces(database, query, bias) {
  const places = await searchTerms(database, parseQuery(query), bias);
  return takeDistinctPlaces(places, MAX_RESULT_COUNT).map(({ name, address, lat, lng, sourceRef }) => ({
    name,
    address,
    lat,
    lng,
    sourceRef,
  }));
}

module.exports = { searchPlaces };
