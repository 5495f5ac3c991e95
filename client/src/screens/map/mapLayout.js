import { sizes, spacing } from '../../theme/tokens';

const CONTROL_ROW_HEIGHT = spacing.sm + sizes.control;
const CONTROL_COLUMN_WIDTH = spacing.lg + sizes.control;
const RAIL_HEIGHT = spacing.md + 3 * sizes.touchTarget + spacing.md;
const MARKER_CLEARANCE = 28;
// Room for a marker's label and the map's credit.
const BOTTOM_CLEARANCE = 44;
// From the marker's centre to the top of the tallest callout.
const CALLOUT_HEIGHT = 120;
const MAX_CALLOUT_WIDTH = 300;

/**
 * Divides the map between the controls and the markers.
 *
 * - `isCompact`: the open list leaves no room for the control columns, so the controls form one row, which is
 *   hidden while a callout is open.
 * - `markerPaddings`: where a marker is clear of the controls, as a tall area between the control columns and,
 *   if there is room, a wide area below them.
 * - `calloutPaddings`: the same, with room for the marker's callout.
 */
export function getMapLayout({ viewport, topInset, bottomInset, isListOpen, fontScale }) {
  const calloutHeight = CALLOUT_HEIGHT * Math.max(1, fontScale);
  const requiredHeight = CONTROL_ROW_HEIGHT + Math.max(RAIL_HEIGHT, calloutHeight) + MARKER_CLEARANCE;
  const isCompact = isListOpen && viewport.height - topInset - bottomInset < requiredHeight;
  const columnWidth = isCompact ? spacing.lg : CONTROL_COLUMN_WIDTH;
  const maxCalloutWidth = Math.min(MAX_CALLOUT_WIDTH, viewport.width - 2 * (columnWidth + spacing.xs));

  function buildPaddings(topClearance, sideClearance) {
    const top = topInset + topClearance;
    const bottom = bottomInset + BOTTOM_CLEARANCE;
    const columnSide = columnWidth + sideClearance;
    const edgeSide = spacing.lg + sideClearance;
    const tallArea = { top, right: columnSide, bottom, left: columnSide };
    const wideArea = { top: top + RAIL_HEIGHT, right: edgeSide, bottom, left: edgeSide };
    return wideArea.top + bottom < viewport.height ? [tallArea, wideArea] : [tallArea];
  }

  return {
    isCompact,
    maxCalloutWidth,
    markerPaddings: buildPaddings(CONTROL_ROW_HEIGHT + MARKER_CLEARANCE, MARKER_CLEARANCE),
    calloutPaddings: buildPaddings((isCompact ? 0 : CONTROL_ROW_HEIGHT) + calloutHeight, maxCalloutWidth / 2),
  };
}
