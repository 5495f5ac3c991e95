const DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;

/** Unicode encodes each script's digits as a run from 0 to 9, and adjacent runs follow each other without a gap. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Rewrites the decimal digits of any script as 0–9: "١٢" and "１２" become "12". */
export function convertDigitsToAscii(text) {
  return text.replace(NON_ASCII_DIGITS, getDigitValue);
}
