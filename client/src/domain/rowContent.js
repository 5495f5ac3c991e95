import { getExtraMeters } from './comparison';
import { formatDistance, formatDuration, formatMeasuredDistance } from './formatting';

const MIN_BAR_PERCENT = 3;

/**
 * Returns what a list row shows of its distance, as primitive values, so that a row whose text is unchanged is not
 * rendered again. `distance` is undefined while there is no origin.
 *
 * @param {boolean} isComparing Adds the difference to the nearest location and the proportional bar.
 */
export function getRowContent(distance, comparison, unit, isComparing) {
  if (distance === undefined) return {};
  if (distance.kind === 'origin') return { badge: 'Start', isOrigin: true };

  const extraMeters = getExtraMeters(distance, comparison);
  const durationText = distance.seconds !== null && formatDuration(distance.seconds);
  const extraText = isComparing && extraMeters > 0 && `+${formatDistance(extraMeters, unit)}`;
  const percent = Math.round((100 * distance.meters) / comparison.maxMeters) || 0;
  return {
    distanceText: formatMeasuredDistance(distance, unit),
    travelText: [durationText, extraText].filter(Boolean).join(' · '),
    badge: extraMeters === 0 ? 'Nearest' : undefined,
    barFraction: isComparing ? Math.max(MIN_BAR_PERCENT, percent) / 100 : undefined,
    isOutdated: distance.kind === 'previous',
  };
}
