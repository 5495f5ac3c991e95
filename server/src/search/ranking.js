const { isCategoryWord } = require('./categories');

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
const AREA_MATCH_COST = 0.15;
const DETAIL_MATCH_COST = 0.35;
const MISSING_TERM_COSTS = { required: 1.2, number: 0.45, filler: 0.05 };
/** Multiplied by the share of the title that was not typed. */
const UNTYPED_TITLE_COST = 0.5;
/** Scales that share while the query is the unfinished start of the title, whose rest is yet to be typed. */
const UNFINISHED_TITLE_DISCOUNT = 0.5;
const DISTANCE_COST = 0.25;
const DISTANCE_SCALE_METERS = 2000;
/** When the query names a place's city, the distance beyond this counts a hundredth. */
const NAMED_AREA_METERS = 5000;
/** Without a bias, every place counts as this far away, so that prominence decides. */
const UNBIASED_DISTANCE_METERS = 100_000;
const NO_SCORE = { title: { kind: 'name', words: [] }, termCosts: [Infinity], coverage: 0 };

/**
 * The cheapest way in which `term` matches `placeWords`.
 *
 * @returns {{cost: number, matchedWords: string[], untypedShare: number}} `untypedShare` is of the last word.
 */
function matchTerm(term, placeWords, allowPrefix = term.role !== 'number') {
  let bestMatch = { cost: Infinity, matchedWords: [], untypedShare: 0 };
  for (const { words, isPrefix, cost } of term.alternatives) {
    const typedWord = words.at(-1);
    const placeWord = placeWords.includes(typedWord)
      ? typedWord
      : allowPrefix && isPrefix && placeWords.find((word) => word.startsWith(typedWord));
    const totalCost = cost + (placeWord === typedWord ? 0 : UNFINISHED_WORD_COST);
    if (
      placeWord &&
      totalCost < bestMatch.cost &&
      words.slice(0, -1).every((word) => placeWords.includes(word))
    ) {
      const matchedWords = [...words.slice(0, -1), placeWord];
      bestMatch = { cost: totalCost, matchedWords, untypedShare: 1 - typedWord.length / placeWord.length };
    }
  }
  return bestMatch;
}

/** What a query can call a place: one of its names, its street and number, or its category. */
function listTitles(terms, { names, categories, houseNumber, streets }) {
  const isTyped = (words) => terms.some((term) => matchTerm(term, words, false).cost < Infinity);
  return [
    ...names.map((words) => ({ kind: 'name', words })),
    ...(isTyped(houseNumber)
      ? streets.map((street) => ({ kind: 'address', words: [...houseNumber, ...street] }))
      : []),
    ...(isTyped(categories) ? [{ kind: 'category', words: categories }] : []),
  ];
}

/** The cost of a term that is not part of the title. */
function getDetailCost(term, { names, categories, houseNumber, streets, areas }) {
  const details = [...names.flat(), ...streets.flat(), ...categories, ...houseNumber];
  return Math.min(
    matchTerm(term, areas).cost + AREA_MATCH_COST,
    matchTerm(term, details).cost + DETAIL_MATCH_COST,
    MISSING_TERM_COSTS[term.role],
  );
}

/** `termCosts` rate how the query's words match; `coverage` is the share of the title that they account for. */
function scoreTitle(terms, title, detailCosts) {
  const matches = terms.map((term) =>
    matchTerm(term, title.words, title.kind === 'name' || term.role !== 'number'),
  );
  const matchedWords = matches.flatMap((match) => match.matchedWords);
  const { untypedShare } = matches.at(-1);
  const typedShare =
    (title.words.filter((word) => matchedWords.includes(word)).length - untypedShare) / title.words.length;
  const isBeingTyped = untypedShare > 0 && matchedWords.every((word, index) => word === title.words[index]);
  const coverage = isBeingTyped ? 1 - (1 - typedShare) * UNFINISHED_TITLE_DISCOUNT : typedShare;
  return {
    title,
    termCosts: matches.map(({ cost }, index) => Math.min(cost, detailCosts[index])),
    coverage: title.kind === 'category' ? 1 : coverage,
  };
}

/** The score of the place's best title. */
function scoreText(terms, words) {
  const detailCosts = terms.map((term) => getDetailCost(term, words));
  return listTitles(terms, words)
    .map((title) => scoreTitle(terms, title, detailCosts))
    .reduce((best, score) => (getTextCost(score) < getTextCost(best) ? score : best), NO_SCORE);
}

function getTextCost({ termCosts, coverage }) {
  return termCosts.reduce((sum, cost) => sum + cost) + UNTYPED_TITLE_COST * (1 - coverage);
}

function getDistanceCost(terms, { distanceMeters, prominence, title, words }) {
  const meters = (distanceMeters ?? UNBIASED_DISTANCE_METERS) / prominence;
  const namesArea = terms.some(
    ({ word }) => words.areas.includes(word) && !title.words.some((titleWord) => titleWord.startsWith(word)),
  );
  const countedMeters = namesArea ? Math.min(meters, NAMED_AREA_METERS + meters / 100) : meters;
  return DISTANCE_COST * Math.log1p(countedMeters / DISTANCE_SCALE_METERS);
}

/**
 * A name that several places have in full is a chain, unless it is a word such as "Bistro". A place of the
 * same category whose name starts with it ("Greenleaf Express") is a branch too, and competes on distance alone.
 */
function promoteBranches(terms, places) {
  const isGenericName = terms.every(({ alternatives }) =>
    alternatives.some(({ words }) => isCategoryWord(words[0])),
  );
  const nameMatches = places.filter(
    ({ title, termCosts }) => title.kind === 'name' && Math.max(...termCosts) === 0,
  );
  const namesakes = nameMatches.filter(({ coverage }) => coverage === 1);
  const isBranch = (place) =>
    !isGenericName &&
    namesakes.length > 1 &&
    nameMatches.includes(place) &&
    namesakes.some(
      ({ title, words }) =>
        title.words[0] === place.title.words[0] &&
        words.categories.some((category) => place.words.categories.includes(category)),
    );
  return places.map((place) => (isBranch(place) ? { ...place, coverage: 1 } : place));
}

/** Returns the distinct `candidates` with their text scores, best first. */
function rankPlaces(terms, candidates) {
  const distinctCandidates = [...new Map(candidates.map((place) => [place.id, place])).values()];
  return promoteBranches(
    terms,
    distinctCandidates.map((place) => ({ ...place, ...scoreText(terms, place.words) })),
  )
    .map((place) => ({ ...place, cost: getTextCost(place) + getDistanceCost(terms, place) }))
    .sort((first, second) => first.cost - second.cost);
}

module.exports = { rankPlaces };
