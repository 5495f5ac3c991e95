import * as fc from 'fast-check';

import { FONTS, LENGTHS } from '../../src/domain/pdf/geometry';
import { paginateRows } from '../../src/domain/pdf/paginateRows';
import { estimateTextWidth } from '../../src/domain/pdf/textWidth';
import { wrapText } from '../../src/domain/pdf/wrapText';

describe('wrapText', () => {
  const MAX_WIDTH = 100;
  const wrapCellText = (text) => wrapText(text, MAX_WIDTH, FONTS.cell);
  const removeWhitespace = (text) => text.replace(/[\s\u0085]/g, '');

  test('breaks between words', () => {
    expect(wrapCellText('Park behind the building')).toEqual(['Park behind the', 'building']);
  });

  test('keeps line breaks, blank lines and indentation', () => {
    expect(wrapCellText('Buy:\r\n\n  milk')).toEqual(['Buy:', '', '  milk']);
  });

  test('gives no lines for blank text', () => {
    expect(wrapCellText(' \n'.repeat(1000))).toEqual([]);
  });

  test.each(['e\u0301', '👩🏽‍🚀', '🇯🇵'])('never breaks inside %p', (grapheme) => {
    const lines = wrapCellText(grapheme.repeat(40));

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.map((line) => line.replaceAll(grapheme, '')).join('')).toBe('');
  });

  test('keeps every visible character in order', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
        expect(removeWhitespace(wrapCellText(text).join(''))).toBe(removeWhitespace(text));
      }),
    );
  });

  test('gives no line wider than the maximum', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'Wmi a東\n'), size: 'medium' }), (text) => {
        const widths = wrapCellText(text).map((line) => estimateTextWidth(line, FONTS.cell));
        expect(Math.floor(Math.max(0, ...widths))).toBeLessThanOrEqual(MAX_WIDTH);
      }),
    );
  });
});

describe('paginateRows', () => {
  const getRowHeight = (lineCount) => lineCount * FONTS.cell.lineHeight + 2 * LENGTHS.cellPaddingY;
  const PAGE_HEIGHT = getRowHeight(20);
  const lineCountsArbitrary = fc.array(fc.integer({ min: 1, max: 70 }));

  function buildRows(lineCounts) {
    return lineCounts.map((length, rowIndex) => ({
      cells: { notes: Array.from({ length }, (_, lineIndex) => `${rowIndex}.${lineIndex}`) },
    }));
  }

  /** Returns the line count of each row on each page. */
  function paginateLineCounts(lineCounts) {
    const pages = paginateRows(buildRows(lineCounts), PAGE_HEIGHT, PAGE_HEIGHT);
    return pages.map((rows) => rows.map(({ cells }) => cells.notes.length));
  }

  function getUsedHeights(lineCounts) {
    return paginateLineCounts(lineCounts).map((page) =>
      page.reduce((sum, count) => sum + getRowHeight(count), 0),
    );
  }

  test('moves a short row to the next page whole', () => {
    expect(paginateLineCounts([14, 8])).toEqual([[14], [8]]);
  });

  test('splits a tall row over as many pages as it needs', () => {
    expect(paginateLineCounts([9, 35])).toEqual([[9, 10], [20], [5]]);
  });

  test('keeps every line once and in order', () => {
    fc.assert(
      fc.property(lineCountsArbitrary, (lineCounts) => {
        const rows = buildRows(lineCounts);
        const placedRows = paginateRows(rows, PAGE_HEIGHT / 2, PAGE_HEIGHT).flat();
        expect(placedRows.flatMap(({ cells }) => cells.notes)).toEqual(
          rows.flatMap(({ cells }) => cells.notes),
        );
      }),
    );
  });

  test('never overfills a page', () => {
    fc.assert(
      fc.property(lineCountsArbitrary, (lineCounts) => {
        expect(Math.max(...getUsedHeights(lineCounts))).toBeLessThanOrEqual(PAGE_HEIGHT);
      }),
    );
  });

  test('leaves less than a row of 8 lines free on every page but the last', () => {
    fc.assert(
      fc.property(lineCountsArbitrary, (lineCounts) => {
        const usedHeights = getUsedHeights(lineCounts).slice(0, -1);
        expect(PAGE_HEIGHT - Math.min(...usedHeights)).toBeLessThan(getRowHeight(8));
      }),
    );
  });
});
