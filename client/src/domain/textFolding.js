import { convertDigitsToAscii } from './digits';

const APOSTROPHES = /['`´‘’‛ʹʻʼʾʿ′＇\u05F3]/g;
const NON_ASCII = /[\u0080-\uFFFF]/;
const DIAERESIS = /\u0308/g;

// Other combining marks, such as Indic and Thai vowels, are letters to their readers and stay.
const IGNORED_RANGES = [
  '\u0300-\u0307\u0309-\u036F', // Latin, Greek and Cyrillic accents, without the diaeresis
  '\u0591-\u05BD\u05BF-\u05C7', // Hebrew vowel points
  '\u064B-\u065F\u0670\u0640', // Arabic vowel points and tatweel
  '\u093C\u09BC\u0A3C\u0ABC\u0B3C', // Indic nuktas
  '\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFE0F', // Invisible characters
];
const IGNORED_CHARACTERS = new RegExp(`[${IGNORED_RANGES.join('')}]`, 'g');

/** Letters that Unicode decomposition does not reduce to the letter that people type for them. */
const LETTER_VARIANTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ς: 'σ',
  ґ: 'г',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  '“': '"',
  '”': '"',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

// Each katakana letter is encoded at a fixed offset from its hiragana.
const KATAKANA = /[\u30A1-\u30F6]/g;
const convertToHiragana = (letter) => String.fromCharCode(letter.charCodeAt(0) - 0x60);

/** Folds everything but the diaeresis, which stays as the combining mark U+0308. */
function foldExceptDiaeresis(text) {
  const bareText = text.replace(APOSTROPHES, '');
  // `normalize` is a native call on Android, and ASCII text does not need it.
  if (!NON_ASCII.test(bareText)) return bareText.toLowerCase();
  return convertDigitsToAscii(bareText.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .replace(KATAKANA, convertToHiragana);
}

/** Removes the differences of case, accents, letter variants and apostrophes: "Bäcker’s" is "backers". */
export function foldText(text) {
  return foldExceptDiaeresis(text).replace(DIAERESIS, '');
}

/** Returns the result of `foldText` and the same with umlauts spelled out: "Bäcker" is "backer" and "baecker". */
export function foldUmlautSpellings(text) {
  const foldedText = foldExceptDiaeresis(text);
  return [foldedText.replace(DIAERESIS, ''), foldedText.replace(DIAERESIS, 'e')];
}
