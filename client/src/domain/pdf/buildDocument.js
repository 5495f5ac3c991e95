import { format } from 'date-fns/format';

import { formatCount } from '../formatting';
import { buildRows } from './buildRows';
import { buildFileName } from './fileName';
import { FONTS, getFirstPageRowsHeight, getLaterPageRowsHeight, getPageGeometry } from './geometry';
import { getPageSize } from './pageSize';
import { paginateRows } from './paginateRows';
import { renderHtml } from './renderHtml';
import { buildStyleSheet } from './styleSheet';
import { wrapText } from './wrapText';

const MODE_LABELS = { driving: 'Driving distances', walking: 'Walking distances' };

function describeDistances({ mode, origin }, distancesById) {
  if (origin === null) return 'No distances: my location was not available';
  const hasStraightLine = [...distancesById.values()].some(({ kind }) => kind === 'straight');
  const parts = [MODE_LABELS[mode], `From ${origin.name ?? 'my location'}`];
  return (hasStraightLine ? [...parts, '≈ marks a straight-line distance'] : parts).join(' · ');
}

/**
 * Builds the exported document and returns `{html, fileName, pageSize}` for the PDF service's `printPdf`.
 *
 * @param {object} input
 * @param {string} input.title
 * @param {Date} input.date
 * @param {object[]} input.locations In the order of their marker numbers.
 * @param {Map<string, object>} input.distancesById From `resolveDistances`.
 * @param {{mode: string, origin: ?object}} input.measurement Of the origin, only the name is printed.
 * @param {'mi' | 'km'} input.unit
 * @param {?string} input.region Selects the paper size.
 * @param {string} input.mapImageUri A data URI of an image with MAP_ASPECT_RATIO.
 * @param {object} input.colors The theme's colours.
 */
export function buildDocument(input) {
  const { title, date, locations, distancesById, measurement, unit, region, mapImageUri, colors } = input;
  const pageSize = getPageSize(region);
  const geometry = getPageGeometry(pageSize);

  const dateText = format(date, 'MMMM d, yyyy');
  const titleLines = wrapText(title, geometry.contentWidth, FONTS.title);
  const summaryLines = [
    `${dateText} · ${formatCount(locations.length, 'location')}`,
    ...wrapText(describeDistances(measurement, distancesById), geometry.contentWidth, FONTS.summary),
  ];
  const pages = paginateRows(
    buildRows(locations, distancesById, unit, geometry.columnWidths),
    getFirstPageRowsHeight(geometry, titleLines.length, summaryLines.length),
    getLaterPageRowsHeight(geometry),
  );

  const html = renderHtml(
    { title, titleLines, summaryLines, dateText, mapImageUri, pages },
    buildStyleSheet(pageSize, geometry, colors),
  );
  return { html, fileName: buildFileName(title), pageSize };
}
