import { estimateTextWidth } from './textWidth';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const WORD_OR_SPACE = /[^ ]+| /g;
// Approximates grapheme clusters, because Hermes has no segmenter: a flag, or a character with its combining
// marks, skin tone and joined emoji.
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.){0,10}/gu;

function wrapParagraph(paragraph, maxWidth, font) {
  const lines = [];
  let line = '';
  let lineWidth = 0;

  function appendSegment(segment, width) {
    if (segment !== ' ' && line !== '' && lineWidth + width > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += width;
  }

  for (const word of paragraph.replaceAll('\t', ' ').match(WORD_OR_SPACE) ?? []) {
    const wordWidth = estimateTextWidth(word, font);
    if (wordWidth <= maxWidth) {
      appendSegment(word, wordWidth);
    } else {
      word.match(GRAPHEME).forEach((grapheme) => appendSegment(grapheme, estimateTextWidth(grapheme, font)));
    }
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` into lines no wider than `maxWidth`: at its own line breaks, at spaces, and inside a word that is
 * wider than a line. Blank text gives no lines.
 *
 * @param {{size: number, isBold?: boolean}} font
 */
export function wrapText(text, maxWidth, font) {
  const trimmedText = text.trim();
  if (trimmedText === '') return [];
  return trimmedText.split(LINE_BREAK).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, font));
}
