// The print engine cannot be asked for text metrics, so widths are estimated from above. They are in em, for
// FONT_FAMILY: Helvetica and Arial share their metrics, and Android substitutes Roboto.

export const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

const BOLD_WIDTH_FACTOR = 1.1;
const DEFAULT_WIDTH = 1.05;

/** The first matching pattern gives the width. */
const CHARACTER_WIDTHS = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ ijlI.,'|‘’]/, 0.28],
  [/[frt:;!()\-·]/, 0.36],
  [/[cksvxyz]/, 0.55],
  [/[mwMжмфшщыюΜΦΨМФЪφψω]/, 0.88],
  [/[WŴĲ@%ÆŒæœЖШЩЫЮЉЊљњ]/, DEFAULT_WIDTH],
  [/[A-Z&#~À-ÞΑ-ΩЀ-Яπъ]/, 0.78],
  [/[!-}]/, 0.58],
  [/[ß-ÿά-ώа-џ\u0590-\u05FF]/, 0.64],
  [/[\u0100-\u017F\u0600-\u06FF\u0900-\u097F\u0E00-\u0EFF\u1E00-\u1EFF]/, 0.78],
  [/[\p{Extended_Pictographic}\u0B80-\u0D7F\u1000-\u109F]/u, 1.4],
];

const widthsByCharacter = new Map();

function getCharacterWidth(character) {
  if (!widthsByCharacter.has(character)) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    widthsByCharacter.set(character, match?.[1] ?? DEFAULT_WIDTH);
  }
  return widthsByCharacter.get(character);
}

/** Estimates the width of `text` on one line, in the unit of `font.size`. */
export function estimateTextWidth(text, font) {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * font.size * (font.isBold ? BOLD_WIDTH_FACTOR : 1);
}
