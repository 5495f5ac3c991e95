// Lengths are whole CSS pixels, so that every print engine rounds them alike.

const PIXELS_PER_POINT = 4 / 3;
// A page as tall as the paper would spill onto a blank sheet after the slightest rounding.
const PAGE_HEIGHT_TOLERANCE = 6;

const NUMBER_COLUMN_WIDTH = 50;
const DISTANCE_COLUMN_WIDTH = 100;
const NAME_COLUMN_SHARE = 0.31;
const ADDRESS_COLUMN_SHARE = 0.35;

/** Width divided by height, of the preview on screen and of its snapshot on the page. */
export const MAP_ASPECT_RATIO = 3 / 2;

export const FONTS = {
  title: { size: 30, lineHeight: 36, isBold: true },
  summary: { size: 14, lineHeight: 21 },
  name: { size: 12, lineHeight: 17, isBold: true },
  cell: { size: 12, lineHeight: 17 },
};

export const LENGTHS = {
  margin: 48,
  footerHeight: 28,
  titleGap: 6,
  sectionGap: 18,
  runningHeaderHeight: 32,
  tableHeaderHeight: 30,
  cellPaddingX: 7,
  cellPaddingY: 8,
};

/** Derives the lengths that depend on `pageSize`, which is in points. */
export function getPageGeometry(pageSize) {
  const width = Math.floor(pageSize.width * PIXELS_PER_POINT);
  const height = Math.floor(pageSize.height * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE;
  const contentWidth = width - 2 * LENGTHS.margin;
  const textColumnsWidth = contentWidth - NUMBER_COLUMN_WIDTH - DISTANCE_COLUMN_WIDTH;
  const nameWidth = Math.round(textColumnsWidth * NAME_COLUMN_SHARE);
  const addressWidth = Math.round(textColumnsWidth * ADDRESS_COLUMN_SHARE);
  return {
    width,
    height,
    contentWidth,
    contentHeight: height - 2 * LENGTHS.margin - LENGTHS.footerHeight,
    mapHeight: Math.round(contentWidth / MAP_ASPECT_RATIO),
    columnWidths: {
      number: NUMBER_COLUMN_WIDTH,
      name: nameWidth,
      address: addressWidth,
      distance: DISTANCE_COLUMN_WIDTH,
      notes: textColumnsWidth - nameWidth - addressWidth,
    },
  };
}

/** The height of the table's rows that fits under the title, the summary and the map. */
export function getFirstPageRowsHeight(geometry, titleLineCount, summaryLineCount) {
  const headingHeight =
    titleLineCount * FONTS.title.lineHeight + LENGTHS.titleGap + summaryLineCount * FONTS.summary.lineHeight;
  const mapSectionHeight = geometry.mapHeight + 2 * LENGTHS.sectionGap;
  return geometry.contentHeight - headingHeight - mapSectionHeight - LENGTHS.tableHeaderHeight;
}

export function getLaterPageRowsHeight(geometry) {
  return geometry.contentHeight - LENGTHS.runningHeaderHeight - LENGTHS.tableHeaderHeight;
}
