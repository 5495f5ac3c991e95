import { formatAddress, formatMeasuredDistance } from '../formatting';
import { FONTS, LENGTHS } from './geometry';
import { wrapText } from './wrapText';

// A row is `{kind, number, color, cells}`, and `cells` holds the lines of each column by its name. A location has a
// row of kind 'location'. Notes too long for their column follow in a row of kind 'notes' that spans three columns.

const MAX_NOTES_COLUMN_LINE_COUNT = 5;

function wrapCell(text, columnWidth, font = FONTS.cell) {
  return wrapText(text, columnWidth - 2 * LENGTHS.cellPaddingX, font);
}

function formatDistanceCell(distance, unit) {
  if (distance === undefined) return '–';
  return distance.kind === 'origin' ? 'Start' : formatMeasuredDistance(distance, unit);
}

/** Returns the table's rows for `locations`, numbered from 1, with their text wrapped to `columnWidths`. */
export function buildRows(locations, distancesById, unit, columnWidths) {
  const notesRowWidth = columnWidths.address + columnWidths.distance + columnWidths.notes;
  return locations.flatMap((location, index) => {
    const buildRow = (kind, cells) => ({ kind, number: index + 1, color: location.color, cells });
    const cells = {
      name: wrapCell(location.name, columnWidths.name, FONTS.name),
      address: wrapCell(formatAddress(location), columnWidths.address),
      distance: [formatDistanceCell(distancesById.get(location.id), unit)],
      notes: wrapCell(location.notes, columnWidths.notes),
    };
    if (cells.notes.length <= MAX_NOTES_COLUMN_LINE_COUNT) return [buildRow('location', cells)];
    return [
      buildRow('location', { ...cells, notes: ['See below'] }),
      buildRow('notes', { notes: wrapCell(location.notes, notesRowWidth) }),
    ];
  });
}
