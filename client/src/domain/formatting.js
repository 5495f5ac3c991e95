import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const UNIT_SCALES = {
  km: { meters: 1000, smallUnit: 'm', smallUnitMeters: 1, smallUnitLimit: 1000 },
  mi: { meters: 1609.344, smallUnit: 'ft', smallUnitMeters: 0.3048, smallUnitLimit: 528 },
};
const TRAVEL_NOUNS = { driving: 'drive', walking: 'walk' };

const integerFormat = new Intl.NumberFormat('en-US');
const decimalFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Formats `meters` in `unit` ('mi' or 'km'), or in feet below 0.1 mi and in metres below 1 km. */
export function formatDistance(meters, unit) {
  const scale = UNIT_SCALES[unit];
  const smallUnitCount = Math.round(meters / scale.smallUnitMeters);
  return smallUnitCount < scale.smallUnitLimit
    ? `${smallUnitCount} ${scale.smallUnit}`
    : `${decimalFormat.format(meters / scale.meters)} ${unit}`;
}

/** Formats a distance from `resolveDistances`; a straight-line distance is prefixed with "≈". */
export function formatMeasuredDistance(distance, unit) {
  return `${distance.kind === 'straight' ? '≈ ' : ''}${formatDistance(distance.meters, unit)}`;
}

export function formatDuration(seconds) {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Describes how a distance was measured, such as "3 min drive" or "straight line from Office". */
export function formatTravel(distance, { mode, origin }) {
  const travel =
    distance.kind === 'straight'
      ? 'straight line'
      : `${formatDuration(distance.seconds)} ${TRAVEL_NOUNS[mode]}`;
  return origin.name ? `${travel} from ${origin.name}` : travel;
}

export function formatCoordinates({ latitude, longitude }) {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Returns the address of `place`, or its coordinates while it has none. */
export function formatAddress(place) {
  return place.address || formatCoordinates(place);
}

export function formatInteger(value) {
  return integerFormat.format(value);
}

export function formatCount(count, singularNoun) {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats `timestamp` as "today", "yesterday", "Jan 3" or, in another year, "Jan 3, 2026". */
export function formatDay(timestamp, now) {
  const date = new Date(timestamp);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}
