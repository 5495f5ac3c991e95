const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const NON_ASCII = /[\u0080-\uFFFF]/;
const DIAERESIS = /\u0308/g;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters. Other combining
// marks, such as Indic and Thai vowels, are letters to their readers and stay.
const IGNORED_CHARACTERS =
  /[\u0300-\u036F]|[\u0591-\u05BD]|[\u05BF-\u05C7]|[\u064B-\u065F]|\u0670|\u0640|\u00AD|[\u200B-\u200F]|\uFE0F/g;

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
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
  '“': '"',
  '”': '"',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

function foldWithDiaeresis(text, diaeresisReplacement) {
  const bareText = text.replace(APOSTROPHES, '');
  // `normalize` is a native call on Android, and ASCII text does not need it.
  if (!NON_ASCII.test(bareText)) return bareText.toLowerCase();
  return bareText
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIAERESIS, diaeresisReplacement)
    .replace(IGNORED_CHARACTERS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter]);
}

/** Removes the differences of case, accents, letter variants and apostrophes: "Bäcker’s" is "backers". */
export function foldText(text) {
  return foldWithDiaeresis(text, '');
}

/** Like `foldText`, with umlauts spelled out: "Bäcker" is "baecker". */
export function foldTextExpandingUmlauts(text) {
  return foldWithDiaeresis(text, 'e');
}
