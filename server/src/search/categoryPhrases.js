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

/** @returns {Map<string, {categoryWords: Set<string>, isRelatedTerm: boolean}>} By key. */
function indexPhrases(entries, isRelatedTerm = false) {
  const index = new Map();
  for (const { phrases, categoryIds } of entries) {
    for (const key of phrases.filter(Boolean).flatMap(listKeys)) {
      const categoryWords = [...(index.get(key)?.categoryWords ?? []), ...categoryIds.map(toCategoryWord)];
      index.set(key, { categoryWords: new Set(categoryWords), isRelatedTerm });
    }
  }
  return index;
}

const relatedTerms = indexPhrases(
  listTranslated(ENGLISH_LOCALES, ({ terms = '' }) => terms.split(',')),
  true,
);
const englishNames = new Map([
  ...indexPhrases([...listTranslated(ENGLISH_LOCALES, listNames), ...listTagValues()]),
  ...indexPhrases(EVERYDAY_PHRASES),
]);
/** A later source replaces an earlier one. */
const MEANINGS = new Map([
  ...[...relatedTerms].filter(([, { categoryWords }]) => categoryWords.size <= MAX_CATEGORIES_PER_TERM),
  ...indexPhrases(listTranslated(OTHER_LOCALES, listNames)),
  ...englishNames,
]);

const keysByPrefix = new Map();
for (const key of englishNames.keys()) {
  const prefix = key.slice(0, MIN_PREFIX_LENGTH);
  keysByPrefix
    .set(prefix, keysByPrefix.get(prefix) ?? [])
    .get(prefix)
    .push(key);
}

/**
 * The categories that `words` mean as a whole.
 *
 * @returns {{categoryWords: string[], match: 'exact' | 'related' | 'prefix' | 'typo'} | null}
 */
function findCategories(words, { allowPrefix, allowTypo }) {
  const typedKey = words.join('');
  const meaning = MEANINGS.get(typedKey);
  if (meaning) {
    return { categoryWords: [...meaning.categoryWords], match: meaning.isRelatedTerm ? 'related' : 'exact' };
  }
  const completions = allowPrefix
    ? (keysByPrefix.get(typedKey.slice(0, MIN_PREFIX_LENGTH)) ?? []).filter((key) => key.startsWith(typedKey))
    : [];
  const keys =
    completions.length === 0 && allowTypo && typedKey.length >= MIN_TYPO_LENGTH
      ? listSingleEdits(typedKey).filter((key) => englishNames.has(key))
      : completions;
  const categoryWords = new Set(keys.flatMap((key) => [...englishNames.get(key).categoryWords]));
  return keys.length === 0
    ? null
    : { categoryWords: [...categoryWords], match: completions.length > 0 ? 'prefix' : 'typo' };
}

module.exports = { findCategories };
