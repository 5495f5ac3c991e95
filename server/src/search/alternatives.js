const { listEquivalentWords } = require('./abbreviations');
const { findCategories } = require('./categoryPhrases');
const { listSingleEdits } = require('./typos');
const { isNumber } = require('./words');

/**
 * One way to read a term. A place matches it when it has all of `words`.
 *
 * @typedef {object} Alternative
 * @property {string[]} words
 * @property {boolean} isPrefix The last of `words` may be unfinished.
 * @property {number} cost Added to the ranking cost of a place that matches.
 * @property {number} [placeCount] An upper bound on the places that match.
 * @property {string} [rarestWord]
 */

const COSTS = {
  exact: 0,
  equivalent: 0.02,
  spacing: 0.05,
  substitute: 0.15,
  prefix: 0.3,
  related: 0.45,
  typo: 0.55,
};
const MAX_PHRASE_LENGTH = 4;
const MAX_TYPO_PHRASE_LENGTH = 2;
const MAX_CORRECTED_TERM_COUNT = 6;
/** Shorter words are within one edit of the start of too many others. */
const MIN_TYPO_PREFIX_LENGTH = 5;

const VOCABULARY_STATEMENT = {
  name: 'look-up-vocabulary',
  text: 'SELECT prefix, word_count, prefix_count FROM map_data.vocabulary WHERE prefix = ANY ($1)',
};

function createAlternative(words, isPrefix, match) {
  return { words, isPrefix, cost: COSTS[match] };
}

function listLiteralAlternatives({ word, isPrefix }) {
  return [
    createAlternative([word], isPrefix, 'exact'),
    ...listEquivalentWords(word).map((equivalent) => createAlternative([equivalent], false, 'equivalent')),
  ];
}

/** The term joined with the one before or after it: "Haupt Straße". */
function listJoinedAlternatives(terms, index) {
  return [terms.slice(Math.max(index - 1, 0), index + 1), terms.slice(index, index + 2)]
    .filter((pair) => pair.length === 2 && !pair.some(({ word }) => isNumber(word)))
    .flatMap(([first, second]) => listLiteralAlternatives({ ...second, word: first.word + second.word }))
    .map((alternative) => ({ ...alternative, cost: COSTS.spacing }));
}

/** The term split in two ("FiveBelow") or with one letter changed. */
function listCorrectedAlternatives({ word, isPrefix }) {
  const splits = [...Array(word.length).keys()]
    .slice(1)
    .map((index) => [word.slice(0, index), word.slice(index)]);
  return [
    ...splits.flatMap(([head, tail]) =>
      listLiteralAlternatives({ word: tail, isPrefix: isPrefix && tail.length > 2 }).map((alternative) =>
        createAlternative([head, ...alternative.words], alternative.isPrefix, 'spacing'),
      ),
    ),
    ...listSingleEdits(word).map((edit) =>
      createAlternative([edit], isPrefix && edit.length >= MIN_TYPO_PREFIX_LENGTH, 'typo'),
    ),
  ];
}

/** The terms of `phrase` share the cost of each alternative. */
function listPhraseAlternatives(phrase, misspeltTerms) {
  const allowPrefix = phrase.at(-1).isPrefix;
  const allowTypo =
    phrase.length <= MAX_TYPO_PHRASE_LENGTH && phrase.some((term) => misspeltTerms.includes(term));
  return findCategories(
    phrase.map(({ word }) => word),
    { allowPrefix, allowTypo },
  ).map(({ word, matches }) => ({
    words: [word],
    isPrefix: false,
    cost: matches.reduce((sum, match) => sum + COSTS[match], 0) / phrase.length,
  }));
}

/** For each term, the categories of the longest phrase that it is part of. */
function listCategoryAlternatives(terms, misspeltTerms) {
  const alternativesByIndex = terms.map(() => []);
  for (let length = MAX_PHRASE_LENGTH; length > 0; length -= 1) {
    for (let start = 0, end = length; end <= terms.length; start += 1, end += 1) {
      if (alternativesByIndex.slice(start, end).flat().length === 0) {
        alternativesByIndex.fill(listPhraseAlternatives(terms.slice(start, end), misspeltTerms), start, end);
      }
    }
  }
  return alternativesByIndex;
}

/** An upper bound on the places that match a resolved term. */
function countPlaces({ alternatives }) {
  return alternatives.reduce((sum, { placeCount }) => sum + placeCount, 0);
}

/** Returns `terms` with those of `alternativesByIndex` that occur in the imported region. */
async function attachKnownAlternatives(database, terms, alternativesByIndex) {
  const lookupWords = new Set(alternativesByIndex.flat().flatMap(({ words }) => words));
  const rows = await database.queryRows(VOCABULARY_STATEMENT, [[...lookupWords]]);
  const rowsByPrefix = new Map(rows.map((row) => [row.prefix, row]));

  function addCounts(alternative) {
    const { words, isPrefix } = alternative;
    const wordCounts = words.map((word, index) => {
      const row = rowsByPrefix.get(word);
      return isPrefix && index === words.length - 1 ? row.prefix_count : row.word_count;
    });
    const placeCount = Math.min(...wordCounts);
    return { ...alternative, placeCount, rarestWord: words[wordCounts.indexOf(placeCount)] };
  }

  return terms.map((term, index) => ({
    ...term,
    alternatives: alternativesByIndex[index]
      .filter(({ words }) => words.every((word) => rowsByPrefix.has(word)))
      .map(addCounts)
      .filter(({ placeCount }) => placeCount > 0),
  }));
}

/** Reads each term as typed, as an abbreviation, joined with a neighbour and as a category. */
function resolveTerms(database, terms) {
  const categoryAlternatives = listCategoryAlternatives(terms, []);
  const alternativesByIndex = terms.map((term, index) => [
    ...listLiteralAlternatives(term),
    ...listJoinedAlternatives(terms, index),
    ...categoryAlternatives[index],
  ]);
  return attachKnownAlternatives(database, terms, alternativesByIndex);
}

/** The words that match nothing or, if each matches something, the two rarest. */
function findMisspeltTerms(terms) {
  const wordTerms = terms.filter(({ role }) => role !== 'number');
  const unknownTerms = wordTerms.filter((term) => countPlaces(term) === 0);
  return unknownTerms.length > 0
    ? unknownTerms.slice(0, MAX_CORRECTED_TERM_COUNT)
    : wordTerms.toSorted((first, second) => countPlaces(first) - countPlaces(second)).slice(0, 2);
}

/** Adds corrections to resolved terms. */
function correctTerms(database, terms) {
  const misspeltTerms = findMisspeltTerms(terms);
  const categoryAlternatives = listCategoryAlternatives(terms, misspeltTerms);
  const alternativesByIndex = terms.map((term, index) => [
    ...term.alternatives,
    ...(misspeltTerms.includes(term) ? listCorrectedAlternatives(term) : []),
    ...categoryAlternatives[index],
  ]);
  return attachKnownAlternatives(database, terms, alternativesByIndex);
}

module.exports = { correctTerms, countPlaces, resolveTerms };
