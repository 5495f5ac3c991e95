const { countPlaces } = require('./alternatives');
const { FIELDS, PROMINENT_SCOPE, WORLD_SCOPE, listScopesAround } = require('./lexemes');

const SEARCH_RADII_METERS = { near: 4000, middle: 12_000, far: 50_000 };
/** A search stops widening once it has this many places. */
const SUFFICIENT_CANDIDATE_COUNT = 10;
/** With at most this many possible matches, one worldwide lookup is cheaper than widening. */
const RARE_PLACE_COUNT = 1000;
/** Bounds the work for a common word that has few matches near the bias. */
const MAX_WORLD_ROW_COUNT = 5000;
/** A term this many times more frequent than the rarest is cheaper to test on the rows than in the index. */
const MAX_INDEXED_FREQUENCY_RATIO = 20;

/**
 * $1 one index query per scope; $2 the complete query; $3 the typed name; $4, $5 the bias; $6 the radius or
 * null; $7 the most rows to read per scope or null.
 */
const CANDIDATES_STATEMENT = {
  name: 'find-candidates',
  text: `
    SELECT place.* FROM unnest($1::tsquery[]) AS scope_query, LATERAL (
      SELECT id, source_ref AS "sourceRef", name, address, lat, lng, prominence, words, name_key AS "nameKey",
        map_data.measure_distance(lat, lng, $4, $5) AS "distanceMeters"
      FROM map_data.places
      WHERE map_data.add_scopes(lexemes, scopes) @@ scope_query AND lexemes @@ $2::tsquery
      LIMIT $7
    ) AS place
    WHERE $6::float8 IS NULL OR "distanceMeters" <= $6
    ORDER BY coalesce("distanceMeters", 1) / prominence / CASE "nameKey" WHEN $3 THEN 10 ELSE 1 END, id
    LIMIT 40`,
};

function joinQueries(queries, operator) {
  return `(${queries.join(operator)})`;
}

/** A tsquery for any alternative of `term` in any of `fields`. An unfinished number matches only in names. */
function buildTermQuery({ alternatives, role }, fields, lexemePrefix) {
  const prefixFields = role === 'number' ? [FIELDS.name] : [FIELDS.name, FIELDS.address];
  const queries = alternatives.flatMap(({ words, isPrefix }) =>
    fields.map((field) => {
      const allWords = words.map((word) => `'${lexemePrefix}${field}${word}'`).join('&');
      return isPrefix && prefixFields.includes(field) ? `${allWords}:*` : allWords;
    }),
  );
  return joinQueries([...new Set(queries)], '|');
}

/**
 * A tsquery for places that have every one of `terms`, and one of `titleTerms` in their name or house number.
 * The second condition keeps "Main Street" from matching everything on that street.
 */
function buildQuery(terms, titleTerms, lexemePrefix = '') {
  const termQueries = terms.map((term) => buildTermQuery(term, Object.values(FIELDS), lexemePrefix));
  if (titleTerms.length === 0) {
    return joinQueries(termQueries, '&');
  }
  const titleQuery = joinQueries(
    titleTerms.map((term) => buildTermQuery(term, [FIELDS.name, FIELDS.houseNumber], lexemePrefix)),
    '|',
  );
  return titleTerms.length === 1 ? titleQuery : joinQueries([...termQueries, titleQuery], '&');
}

/** Of a split word such as "linden strasse", only the rarer part is worth looking up in the index. */
function keepRarestWords(term) {
  const alternatives = term.alternatives.map(({ words, isPrefix, rarestWord }) => ({
    words: [rarestWord],
    isPrefix: isPrefix && rarestWord === words.at(-1),
  }));
  return { ...term, alternatives };
}

/** Searches ever larger circles around the bias; `queryScopes` runs one lookup. */
async function findAroundBias(queryScopes, bias) {
  const queryCircle = (radiusMeters) => queryScopes(listScopesAround(bias, radiusMeters), { radiusMeters });
  let places = await queryCircle(SEARCH_RADII_METERS.near);
  // Where the near circle is empty, the middle one rarely has enough.
  if (places.length > 0 && places.length < SUFFICIENT_CANDIDATE_COUNT) {
    places = await queryCircle(SEARCH_RADII_METERS.middle);
  }
  return places.length < SUFFICIENT_CANDIDATE_COUNT ? queryCircle(SEARCH_RADII_METERS.far) : places;
}

/**
 * The nearest places that match every one of `terms`; `optionalTerms` can supply the name or house number.
 * A place can occur more than once.
 */
async function findCandidates(database, { terms, optionalTerms = [], bias }) {
  const rarestCount = Math.min(...terms.map(countPlaces));
  if (terms.length === 0 || rarestCount === 0) {
    return [];
  }
  const titleTerms = [...terms, ...optionalTerms.filter((term) => countPlaces(term) > 0)];
  const isSelective = (term) => countPlaces(term) <= rarestCount * MAX_INDEXED_FREQUENCY_RATIO;
  const indexedTerms = terms.filter(isSelective).map(keepRarestWords);
  const indexedTitleTerms = titleTerms.every(isSelective) ? titleTerms.map(keepRarestWords) : [];

  function queryScopes(scopes, { radiusMeters, maxRowCount } = {}) {
    return database.queryRows(CANDIDATES_STATEMENT, [
      scopes.map((scope) => buildQuery(indexedTerms, indexedTitleTerms, `${scope}:`)),
      buildQuery(terms, titleTerms),
      titleTerms.map(({ word }) => word).join(' '),
      bias?.lat,
      bias?.lng,
      radiusMeters,
      maxRowCount,
    ]);
  }

  if (rarestCount <= RARE_PLACE_COUNT) {
    return queryScopes([WORLD_SCOPE]);
  }
  const places = (
    await Promise.all([bias ? findAroundBias(queryScopes, bias) : [], queryScopes([PROMINENT_SCOPE])])
  ).flat();
  return places.length >= SUFFICIENT_CANDIDATE_COUNT
    ? places
    : [...places, ...(await queryScopes([WORLD_SCOPE], { maxRowCount: MAX_WORLD_ROW_COUNT }))];
}

module.exports = { findCandidates };
