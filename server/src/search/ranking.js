/**
 * The words of a place, as `splitWords` gives them.
 *
 * @typedef {object} PlaceWords
 * @property {string[][]} names Each name in each spelling.
 * @property {string[]} categories
 * @property {string[]} houseNumber
 * @property {string[][]} streets Each spelling of its street.
 * @property {string[]} areas Its postcode, district, city and state.
 */

const UNFINISHED_WORD_COST = 0.1;
const AREA_MATCH_COST = 0.05;
const DETAIL_MATCH_COST = 0.3;
const MISSING_TERM_COSTS = { required: 1.2, number: 0.45, filler: 0.05 };
/** Multiplied by the share of the title that was not typed. */
const UNTYPED_TITLE_COST = 0.5;
const DISTANCE_COST = 0.12;
const DISTANCE_SCALE_METERS = 300;
/** Without a bias, every place counts as this far away, so that prominence decides. */
const UNBIASED_DISTANCE_METERS = 100_000;

/** The cheapest way in which `term` matches `placeWords`, as `{cost, matchedWords}`. */
function matchTerm(term, placeWords, allowPrefix = true) {
  let bestMatch = { cost: Infinity, matchedWords: [] };
  for (const { words, isPrefix, cost } of term.alternatives) {
    const matchedWords = words.map((word, index) => {
      if (placeWords.includes(word)) {
        return word;
      }
      const isUnfinished = allowPrefix && isPrefix && index === words.length - 1;
      return isUnfinished ? placeWords.find((placeWord) => placeWord.startsWith(word)) : undefined;
    });
    const totalCost = cost + (matchedWords.at(-1) === words.at(-1) ? 0 : UNFINISHED_WORD_COST);
    if (!matchedWords.includes(undefined) && totalCost < bestMatch.cost) {
      bestMatch = { cost: totalCost, matchedWords };
    }
  }
  return bestMatch;
}

/** What a query can call a place: one of its names, its street and number, or its category. */
function listTitles(terms, { names, categories, houseNumber, streets }) {
  const isTyped = (words) => terms.some((term) => matchTerm(term, words, false).cost < Infinity);
  return [
    ...names.map((words) => ({ words })),
    ...(isTyped(houseNumber) ? streets.map((street) => ({ words: [...houseNumber, ...street] })) : []),
    ...(isTyped(categories) ? [{ words: categories, isCategory: true }] : []),
  ];
}

/** The cost of a term that is not part of the title. */
function getDetailCost(term, { names, categories, houseNumber, streets, areas }) {
  return Math.min(
    matchTerm(term, areas).cost + AREA_MATCH_COST,
    matchTerm(term, [...names.flat(), ...streets.flat(), ...categories]).cost + DETAIL_MATCH_COST,
    matchTerm(term, houseNumber, false).cost + DETAIL_MATCH_COST,
    MISSING_TERM_COSTS[term.role],
  );
}

/** Scores `words` by their best title: `termCost` for the query's words and `coverage` of the title's. */
function scoreText(terms, words) {
  const detailCosts = terms.map((term) => getDetailCost(term, words));
  const scores = listTitles(terms, words).map((title) => {
    const matches = terms.map((term) =>
      matchTerm(term, title.words, term.role !== 'number' || words.names.includes(title.words)),
    );
    const typedWords = matches.flatMap(({ matchedWords }) => matchedWords);
    return {
      termCost: matches.reduce((sum, { cost }, index) => sum + Math.min(cost, detailCosts[index]), 0),
      coverage: title.isCategory
        ? 1
        : title.words.filter((word) => typedWords.includes(word)).length / title.words.length,
      isCategory: Boolean(title.isCategory),
    };
  });
  const noTitle = { termCost: Infinity, coverage: 0, isCategory: false };
  return scores.reduce((best, score) => (getTextCost(score) < getTextCost(best) ? score : best), noTitle);
}

function getTextCost({ termCost, coverage }) {
  return termCost + UNTYPED_TITLE_COST * (1 - coverage);
}

function getDistanceCost({ distanceMeters, prominence }) {
  return (
    DISTANCE_COST *
    Math.log1p((distanceMeters ?? UNBIASED_DISTANCE_METERS) / prominence / DISTANCE_SCALE_METERS)
  );
}

/**
 * A name that several places have in full is a chain. A longer name in the same category ("Greenleaf Express")
 * is a branch too, and competes on distance alone.
 */
function promoteBranches(places) {
  const namesakes = places.filter(
    ({ termCost, coverage, isCategory }) => termCost === 0 && coverage === 1 && !isCategory,
  );
  const chainCategories = namesakes.length > 1 ? namesakes.flatMap(({ words }) => words.categories) : [];
  return places.map((place) =>
    place.termCost === 0 && place.words.categories.some((category) => chainCategories.includes(category))
      ? { ...place, coverage: 1 }
      : place,
  );
}

/** Returns the distinct `candidates` with their text scores, best first. */
function rankPlaces(terms, candidates) {
  const distinctCandidates = [...new Map(candidates.map((place) => [place.id, place])).values()];
  return promoteBranches(distinctCandidates.map((place) => ({ ...place, ...scoreText(terms, place.words) })))
    .map((place) => ({ ...place, cost: getTextCost(place) + getDistanceCost(place) }))
    .sort((first, second) => first.cost - second.cost);
}

module.exports = { rankPlaces };
