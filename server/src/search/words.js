const MAX_WORD_LENGTH = 40;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const LETTER_DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const DIGRAPH_LETTER = new RegExp(`[${Object.keys(LETTER_DIGRAPHS).join('')}]`, 'g');

const APOSTROPHE = /['’‘`´ʼʻ]/g;
const POSSESSIVE = new RegExp(String.raw`${APOSTROPHE.source}s(?!\p{L})`, 'gu');
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible formatting characters. */
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\p{Cf}]/gu;

/** Scripts written without spaces, in which each character is indexed as a word. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const WORD = new RegExp(
  String.raw`\p{N}+|(?=\p{L})${UNSPACED}\p{M}{0,4}|(?:(?!${UNSPACED})\p{L}\p{M}*)+`,
  'gu',
);

/**
 * The one tokenizer, for imported names and for queries. Words are lower case and unaccented, and hold only
 * letters or only digits, so "53a" and "53 A" are equal and no word contains text-search syntax.
 */
function splitWords(text) {
  const foldedText = text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter]);
  return (foldedText.match(WORD) ?? []).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join(''));
}

/** The distinct word lists that `texts` can be typed as: "L'Öl" gives [lol], [loel] and [l, ol]. */
function listSpellings(texts) {
  const spellings = texts
    .flatMap((text) => [
      ...new Set([
        text.toLowerCase(),
        text.toLowerCase().replace(DIGRAPH_LETTER, (letter) => LETTER_DIGRAPHS[letter]),
        text.toLowerCase().replace(POSSESSIVE, '').replace(APOSTROPHE, ' '),
      ]),
    ])
    .map(splitWords)
    .filter((words) => words.length > 0);
  return [...new Map(spellings.map((words) => [words.join(' '), words])).values()];
}

function isNumber(word) {
  return /^\p{N}/u.test(word);
}

module.exports = { isNumber, listSpellings, splitWords };
