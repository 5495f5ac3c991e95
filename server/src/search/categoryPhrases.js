const { CATEGORIES, loadTranslations, toCategoryWord } = require('./categories');
const { EVERYDAY_PHRASES } = require('./everydayPhrases');
const { listSingleEdits } = require('./typos');
const { splitWords } = require('./words');

const ENGLISH_LOCALES = ['en', 'en-GB', 'en-AU'];
const OTHER_LOCALES = ['de', 'fr', 'es', 'it'];
/** A related term that is listed for more categories than this, such as "store", says too little. */
const MAX_CATEGORIES_PER_TERM = 6;
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 5;

/** "Shoe Store" gives shoe, shoes, shoeshop, shoestores and so on. Keys have no spaces: "car wash" is "carwash". */
function listKeys(phrase) {
  const key = splitWords(phrase.replace(/\(.*\)/, ''))
    .join('')
    .replace('center', 'centre');
  const stems = [key, key.replace('centre', 'center'), key.replace(/(?<=...)(shop|store|s)$/, '')];
  return [...new Set(stems)]
    .flatMap((stem) => [stem, `${stem}shop`, `${stem}store`, `${stem}place`])
    .flatMap((singular) => [
      singular,
      singular.replace(/(?<![aeiou])y$/, 'ie').replace(/(ch|sh|x)$/, '$1e') + 's',
    ]);
}

function listTranslated(locales, listPhrases) {
  return locales
    .map(loadTranslations)
    .flatMap((translations) =>
      CATEGORIES.map(({ id }) => ({ phrases: listPhrases(translations[id] ?? {}), categoryIds: [id] })),
    );
}

function listNames({ name = '', aliases = '' }) {
  return [...name.split(' / '), ...aliases.split('\n')];
}

/** The tag value as a phrase: "pharmacy" for amenity=pharmacy, "pizza" for cuisine=pizza. */
function listTagValues() {
  return CATEGORIES.map(({ id, tags }) => ({
    phrases: [tags.cuisine ?? (id.split('/').length === 2 ? id.split('/')[1] : '')],
    categoryIds: [id],
  }));
}

/** @returns {Map<string, Map<string, 'exact' | 'substitute' | 'related'>>} For each key, its category words. */
function indexPhrases(entries, match = 'exact') {
  const index = new Map();
  for (const { phrases, categoryIds, substituteIds = [] } of entries) {
    for (const key of phrases.filter(Boolean).flatMap(listKeys)) {
      const meaning = index.get(key) ?? new Map();
      categoryIds.forEach((id) => meaning.set(toCategoryWord(id), match));
      substituteIds.forEach((id) => meaning.set(toCategoryWord(id), 'substitute'));
      index.set(key, meaning);
    }
  }
  return index;
}

const relatedTerms = indexPhrases(
  listTranslated(ENGLISH_LOCALES, ({ terms = '' }) => terms.split(',')),
  'related',
);
const englishNames = new Map([
  ...indexPhrases([...listTranslated(ENGLISH_LOCALES, listNames), ...listTagValues()]),
  ...indexPhrases(EVERYDAY_PHRASES),
]);
/** A later source replaces an earlier one. */
const MEANINGS = new Map([
  ...[...relatedTerms].filter(([, meaning]) => meaning.size <= MAX_CATEGORIES_PER_TERM),
  ...indexPhrases(listTranslated(OTHER_LOCALES, listNames)),
  ...englishNames,
]);

const keysByPrefix = new Map();
for (const key of englishNames.keys()) {
  const prefix = key.slice(0, MIN_PREFIX_LENGTH);
  keysByPrefix.set(prefix, [...(keysByPrefix.get(prefix) ?? []), key]);
}

function listMeanings(keys, keyMatch) {
  const matchesByWord = new Map(keys.flatMap((key) => [...MEANINGS.get(key)]));
  return [...matchesByWord].map(([word, categoryMatch]) => ({ word, matches: [keyMatch, categoryMatch] }));
}

/**
 * The categories that `words` mean as a whole.
 *
 * @returns {Array<{word: string, matches: string[]}>} `matches` says how the phrase and the category matched.
 */
function findCategories(words, { allowPrefix, allowTypo }) {
  if (words.at(-1) === 's') {
    // "Restaurant S" is the start of a name, not "restaurants".
    return [];
  }
  const typedKey = words.join('');
  if (MEANINGS.has(typedKey)) {
    return listMeanings([typedKey], 'exact');
  }
  const similarKeys = (allowPrefix && keysByPrefix.get(typedKey.slice(0, MIN_PREFIX_LENGTH))) || [];
  const completions = similarKeys.filter((key) => key.startsWith(typedKey));
  if (completions.length > 0) {
    return listMeanings(completions, 'prefix');
  }
  const edits = allowTypo && typedKey.length >= MIN_TYPO_LENGTH ? listSingleEdits(typedKey) : [];
  return listMeanings(
    edits.filter((key) => englishNames.has(key)),
    'typo',
  );
}

module.exports = { findCategories };
