import { foldUmlautSpellings } from './textFolding';

const HYPHENS = /[\u2010-\u2015-]/g;
const WORD_SEPARATORS = /(?:[\s,\u060C\u3001\u2010-\u2015-]|\.(?=\s|$))+/;

/** Returns the four folded spellings that a query can match: both spellings of umlauts, with and without hyphens. */
function getSpellings(text) {
  const spellings = foldUmlautSpellings(text);
  return spellings.concat(spellings.map((spelling) => spelling.replace(HYPHENS, '')));
}

const SPELLING_INDEXES = [...getSpellings('').keys()];

// Location records are immutable, so a record's search text is computed once.
const searchTextsByLocation = new WeakMap();

function getSearchText(location) {
  let searchText = searchTextsByLocation.get(location);
  if (searchText === undefined) {
    const text = `${location.name} ${location.address}`;
    searchText = [...new Set(getSpellings(text))].join(' ');
    searchTextsByLocation.set(location, searchText);
  }
  return searchText;
}

// Reading the texts of a long list from one array is several times faster than a lookup per location.
const searchTextsByList = new WeakMap();

function getSearchTexts(locations) {
  if (!searchTextsByList.has(locations)) searchTextsByList.set(locations, locations.map(getSearchText));
  return searchTextsByList.get(locations);
}

/** A query that holds only separators is matched literally. */
function splitIntoWords(foldedQuery) {
  const words = foldedQuery.split(WORD_SEPARATORS).filter(Boolean);
  return words.length > 0 ? words : foldedQuery.split(/\s+/).filter(Boolean);
}

/** Returns the folded words of each distinct spelling of `query`; no lists for a blank query. */
function getWordLists(query) {
  return [...new Set(foldUmlautSpellings(query))].map(splitIntoWords).filter((words) => words.length > 0);
}

/** Computes the search texts in advance, so that the first keystroke is as fast as the others. */
export function prepareFilter(locations) {
  getSearchTexts(locations);
}

/** Returns the locations, in their order, whose name or address contains every word of `query`. */
export function filterLocations(locations, query) {
  const wordLists = getWordLists(query);
  if (wordLists.length === 0) return locations;
  const searchTexts = getSearchTexts(locations);
  return locations.filter((_, index) =>
    wordLists.some((words) => words.every((word) => searchTexts[index].includes(word))),
  );
}

/** Returns the indexes of the `foldedCharacters` that belong to an occurrence of one of `words`. */
function findMatchedIndexes(foldedCharacters, words) {
  const foldedText = foldedCharacters.join('');
  const sourceIndexes = foldedCharacters.flatMap((folded, index) => Array(folded.length).fill(index));
  const matchedIndexes = [];
  for (const word of words) {
    for (let start = foldedText.indexOf(word); start >= 0; start = foldedText.indexOf(word, start + 1)) {
      for (let index = sourceIndexes[start]; index <= sourceIndexes[start + word.length - 1]; index += 1) {
        matchedIndexes.push(index);
      }
    }
  }
  return matchedIndexes;
}

/** Splits `text` into `{text, isMatch}` segments for highlighting the words of `query`. */
export function splitByMatches(text, query) {
  const words = getWordLists(query).flat();
  if (words.length === 0) return [{ text, isMatch: false }];

  const characters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const spellingsByCharacter = characters.map(getSpellings);
  const matchedIndexes = new Set(
    SPELLING_INDEXES.flatMap((spellingIndex) =>
      findMatchedIndexes(
        spellingsByCharacter.map((spellings) => spellings[spellingIndex]),
        words,
      ),
    ),
  );
  const segments = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    if (segments.at(-1)?.isMatch === isMatch) {
      segments.at(-1).text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}
