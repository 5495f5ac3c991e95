const { FIELDS, GRIDS, PROMINENT_SCOPE, WORLD_SCOPE, listCells } = require('./lexemes');

/** A search stops widening once it has this many places. */
const SUFFICIENT_CANDIDATE_COUNT = 10;
/** With at most this many possible matches, one worldwide lookup is cheaper than widening. */
const RARE_PLACE_COUNT = 200;
/** A term this many times more frequent than the rarest is cheaper to test on the rows than in the index. */
const MAX_INDEXED_FREQUENCY_RATIO = 20;

/**
 * $1 one index query per scope; $2 the complete query; $3, $4 the bias; $5 the radius for places that are not
 * prominent; $6 the typed name; $7 the most rows to read per scope.
 */
const CANDIDATES_STATEMENT = {
  name: 'find-candidates',
  text: `
    SELECT DISTINCT ON (id) * FROM (
      SELECT place.* FROM unnest($1::tsquery[]) AS scope_query, LATERAL (
        SELECT id, source_ref AS "sourceRef", name, address, lat, lng, prominence, words, name_key AS "nameKey",
          map_data.measure_distance(lat, lng, $3, $4) AS "distanceMeters"
        FROM map_data.places
        WHERE map_data.add_scopes(lexemes, scopes) @@ scope_query AND lexemes @@ $2::tsquery
        LIMIT $7
      ) AS place
      WHERE $5::float8 IS NULL OR "distanceMeters" <= $5 OR prominence > 1
      ORDER BY coalesce("distanceMeters", 1) / prominence / CASE "nameKey" WHEN $6 THEN 50 ELSE 1 END
      LIMIT 40
    ) AS nearest`,
};
const MAX_WORLD_ROW_COUNT = 5000;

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

function countPlaces({ alternatives }) {
  return alternatives.reduce((sum, { placeCount }) => sum + placeCount, 0);
}

/** From the smallest area to the whole world. */
function listSearchAreas(bias, placeCount) {
  const grids = bias && placeCount > RARE_PLACE_COUNT ? GRIDS : [];
  return [
    ...grids.map((grid) => ({
      scopes: [...listCells(grid, bias, grid.radiusMeters), PROMINENT_SCOPE],
      radiusMeters: grid.radiusMeters,
      maxRowCount: null,
    })),
    {
      scopes: placeCount > MAX_WORLD_ROW_COUNT ? [WORLD_SCOPE, PROMINENT_SCOPE] : [WORLD_SCOPE],
      radiusMeters: null,
      maxRowCount: MAX_WORLD_ROW_COUNT,
    },
  ];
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
  const indexedTerms = terms.filter(isSelective);
  const indexedTitleTerms = titleTerms.every(isSelective) ? titleTerms : [];

  const candidates = [];
  for (const { scopes, radiusMeters, maxRowCount } of listSearchAreas(bias, rarestCount)) {
    const rows = await database.queryRows(CANDIDATES_STATEMENT, [
      scopes.map((scope) => buildQuery(indexedTerms, indexedTitleTerms, `${scope}:`)),
      buildQuery(terms, titleTerms),
      bias?.lat,
      bias?.lng,
      radiusMeters,
      terms.map(({ word }) => word).join(' '),
      maxRowCount,
    ]);
    candidates.push(...rows);
    if (rows.filter((row) => row.distanceMeters <= radiusMeters).length >= SUFFICIENT_CANDIDATE_COUNT) {
      break;
    }
  }
  return candidates;
}

module.exports = { findCandidates };
