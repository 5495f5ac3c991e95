import { sizes, spacing } from '../../theme/tokens';

const CONTROL_ROW_HEIGHT = spacing.sm + sizes.control;
const CONTROL_COLUMN_WIDTH = spacing.lg + sizes.control;
const RAIL_HEIGHT = spacing.md + 3 * sizes.touchTarget + spacing.md;
const MARKER_CLEARANCE = 28;
const LABEL_CLEARANCE = 48;
const CALLOUT_HEIGHT = 72;
const MAX_CALLOUT_WIDTH = 300;

/** A centred callout fits between the control columns. */
export function getMaxCalloutWidth(viewport) {
  return Math.min(MAX_CALLOUT_WIDTH, viewport.width - 2 * (CONTROL_COLUMN_WIDTH + spacing.xs));
}

/**
 * Describes, as camera padding, where a marker is clear of the controls. Each list has a tall area between the
 * control columns and a wide area below them; `callout` leaves room for the marker's callout too.
 */
export function getMapPaddings(viewport, topInset, bottomInset) {
  function buildAreas(markerTop, markerSide) {
    const top = topInset + CONTROL_ROW_HEIGHT + markerTop;
    const bottom = bottomInset + LABEL_CLEARANCE;
    const columnSide = CONTROL_COLUMN_WIDTH + markerSide;
    const edgeSide = spacing.lg + markerSide;
    return [
      { top, right: columnSide, bottom, left: columnSide },
      { top: top + RAIL_HEIGHT, right: edgeSide, bottom, left: edgeSide },
    ];
  }
  return {
    marker: buildAreas(MARKER_CLEARANCE, MARKER_CLEARANCE),
    callout: buildAreas(MARKER_CLEARANCE + CALLOUT_HEIGHT, getMaxCalloutWidth(viewport) / 2),
  };
}
