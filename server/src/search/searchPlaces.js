const { correctTerms, resolveTerms } = require('./alternatives');
const { findCandidates } = require('./candidates');
const { removeDuplicates } = require('./duplicates');
const { parseQuery } = require('./parseQuery');
const { rankPlaces } = require('./ranking');

const MAX_RESULT_COUNT = 10;
/** No fallback is tried once a place this near matches at most at this cost. */
const GOOD_MATCH = { distanceMeters: 50_000, termCost: 0.45 };

function isGoodMatch({ termCost, distanceMeters, prominence }) {
  return termCost <= GOOD_MATCH.termCost && distanceMeters / prominence <= GOOD_MATCH.distanceMeters;
}

/** Finds the street of an unmapped house number, and places that lack a typed postcode or filler word. */
function findByRequiredTerms(database, terms, bias) {
  return findCandidates(database, {
    terms: terms.filter(({ role }) => role === 'required'),
    optionalTerms: terms.filter(({ role }) => role === 'number'),
    bias,
  });
}

/**
 * Drops words from the end, where a pasted address names areas that the data may lack. So that nonsense finds
 * nothing, what remains must be a place's whole title, unless the dropped words followed a comma.
 */
async function searchLeadingTerms(database, terms, bias) {
  for (let count = terms.length - 1; count > 0; count -= 1) {
    const leadingTerms = terms.slice(0, count);
    const droppedTerm = terms[count];
    if (droppedTerm.role === 'required' || droppedTerm.startsSegment) {
      const candidates = await findByRequiredTerms(database, leadingTerms, bias);
      const followsComma = terms.slice(1, count + 1).some(({ startsSegment }) => startsSegment);
      const places = rankPlaces(leadingTerms, candidates).filter(
        ({ coverage }) => followsComma || coverage === 1,
      );
      if (places.length > 0) {
        return places;
      }
    }
  }
  return [];
}

/** Drops a name before an address, as in "Unmapped Ltd, 12 Main Street". */
async function searchTrailingAddress(database, terms, bias) {
  const addressStart = terms.findIndex(({ startsSegment }, index) => startsSegment && index > 0);
  const addressTerms = addressStart > 0 ? terms.slice(addressStart) : [];
  return addressTerms.some(({ role }) => role === 'number') ? searchTerms(database, addressTerms, bias) : [];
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
  candidates.push(...(await findCandidates(database, { terms, bias })));
  if (terms.some(({ role }) => role !== 'required')) {
    candidates.push(...(await findByRequiredTerms(database, terms, bias)));
  }
  if (candidates.length > 0) {
    return rankPlaces(terms, candidates);
  }

  const leadingPlaces = await searchLeadingTerms(database, terms, bias);
  return leadingPlaces.length > 0 ? leadingPlaces : searchTrailingAddress(database, typedTerms, bias);
}

/**
 * @param {{lat: number, lng: number} | null} bias
 * @returns {Promise<Array<{name: string, address: string, lat: number, lng: number, sourceRef: string}>>}
 */
async function searchPlaces(database, query, bias) {
  const places = await searchTerms(database, parseQuery(query), bias);
  return removeDuplicates(places)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name, address, lat, lng, sourceRef }) => ({ name, address, lat, lng, sourceRef }));
}

module.exports = { searchPlaces };
