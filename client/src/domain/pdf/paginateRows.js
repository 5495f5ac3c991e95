import { FONTS, LENGTHS } from './geometry';

const ROW_PADDING = 2 * LENGTHS.cellPaddingY;
const MAX_UNSPLIT_LINE_COUNT = 8;
const MIN_LINE_COUNT_BEFORE_SPLIT = 4;

function countLines(row) {
  return Math.max(...Object.values(row.cells).map((lines) => lines.length));
}

function sliceRow(row, startIndex, endIndex) {
  const entries = Object.entries(row.cells).map(([name, lines]) => [name, lines.slice(startIndex, endIndex)]);
  return { ...row, cells: Object.fromEntries(entries), isContinued: startIndex > 0 };
}

/**
 * Distributes the `rows` of `buildRows` over pages and returns the rows of each. A short row that does not fit moves
 * to the next page whole; a tall one fills the page and continues on the next, marked `isContinued`.
 */
export function paginateRows(rows, firstPageHeight, laterPageHeight) {
  const pages = [[]];
  let freeHeight = firstPageHeight;

  for (const row of rows) {
    const lineCount = countLines(row);
    let lineIndex = 0;
    while (lineIndex < lineCount) {
      const remainingCount = lineCount - lineIndex;
      const fittingCount = Math.floor((freeHeight - ROW_PADDING) / FONTS.cell.lineHeight);
      const canSplit = remainingCount > MAX_UNSPLIT_LINE_COUNT && fittingCount >= MIN_LINE_COUNT_BEFORE_SPLIT;
      if (remainingCount <= fittingCount || canSplit) {
        const placedCount = Math.min(remainingCount, fittingCount);
        pages.at(-1).push(sliceRow(row, lineIndex, lineIndex + placedCount));
        lineIndex += placedCount;
        freeHeight -= ROW_PADDING + placedCount * FONTS.cell.lineHeight;
      } else {
        pages.push([]);
        freeHeight = laterPageHeight;
      }
    }
  }
  return pages;
}
