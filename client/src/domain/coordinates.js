import { pointSchema } from './records';

const NUMBER = /[+-]?\d+(?:\.\d+)?/g;
const COORDINATE_CHARACTERS = /^[\d\s.,;:/°'"+NSEW-]+$/;
const MALFORMED_NUMBER = /\d[+-]|[+.-](?!\d)|(^|\D)\.|\.\d+\./;
const HEMISPHERE_FORMS = /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$|^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/;

function normalizeNotation(text) {
  const notation = text
    .toUpperCase()
    .replace(/^(\W*(?:LON|LNG).*)\b(LAT.*)$/, '$2 $1')
    .replace(/GEO:|\b(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b\s*[:=]?|[()[\]\u200B-\u200F\u202A-\u202E]/g, ' ')
    .replace(/\b(N)ORTH\b|\b(S)OUTH\b|\b(E)AST\b|\b(W)EST\b/g, '$1$2$3$4')
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`″”“]/g, "'")
    .replace(/，/g, ',')
    .replace(/[.,;\s]+$/, '')
    .trim();
  // Without a decimal point, a comma between digits is a decimal comma.
  return notation.includes('.') ? notation : notation.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Returns the two angles of `notation` as `{numbers, hemisphere}`, or null if it does not hold two. */
function splitAngles(notation) {
  const hemisphereMatch = notation.match(HEMISPHERE_FORMS);
  if (hemisphereMatch) {
    return hemisphereMatch
      .slice(1)
      .filter(Boolean)
      .map((angle) => ({ numbers: angle.match(NUMBER) ?? [], hemisphere: angle.match(/[NSEW]/)[0] }));
  }
  if (/[NSEW]/.test(notation)) return null;

  const numbers = notation.match(NUMBER) ?? [];
  const secondAngleIndex = numbers.length === 2 ? 1 : findSecondDegreesIndex(notation);
  return secondAngleIndex > 0
    ? [{ numbers: numbers.slice(0, secondAngleIndex) }, { numbers: numbers.slice(secondAngleIndex) }]
    : null;
}

/** Returns the index of the number that precedes the second degree sign, or -1. */
function findSecondDegreesIndex(notation) {
  const parts = notation.split('°');
  return parts.length === 3 ? (`${parts[0]} ${parts[1]}`.match(NUMBER)?.length ?? 0) - 1 : -1;
}

/** Converts degrees, minutes and seconds to signed degrees; NaN if they are inconsistent. */
function convertToDegrees({ numbers, hemisphere }) {
  const [degrees, ...subdivisions] = numbers;
  const isNegative = degrees?.startsWith('-');
  const isWellFormed =
    numbers.length <= 3 &&
    numbers.slice(0, -1).every((number) => !number.includes('.')) &&
    subdivisions.every((number) => /^\d/.test(number) && Number(number) < 60) &&
    !(isNegative && (hemisphere === 'N' || hemisphere === 'E'));
  if (degrees === undefined || !isWellFormed) return NaN;

  const magnitude = numbers.reduce((sum, number, index) => sum + Math.abs(number) / 60 ** index, 0);
  const isSouthOrWest = isNegative || hemisphere === 'S' || hemisphere === 'W';
  return isSouthOrWest ? 0 - magnitude : magnitude;
}

/** Reads `text` as `{lat, lng}` without checking their range; null if it is not a coordinate pair. */
export function readCoordinatePair(text) {
  const notation = normalizeNotation(text);
  if (!COORDINATE_CHARACTERS.test(notation) || MALFORMED_NUMBER.test(notation)) return null;

  const angles = splitAngles(notation);
  if (angles === null) return null;

  // Bare integers, as in "12, 34" or the street address "50 N 100 W", are a search.
  const hasCoordinateNotation = /[.°-]/.test(notation) || angles.every(({ numbers }) => numbers.length > 1);
  const [firstIsLongitude, secondIsLongitude] = angles.map(({ hemisphere }, index) =>
    hemisphere ? 'EW'.includes(hemisphere) : index === 1,
  );
  if (!hasCoordinateNotation || firstIsLongitude === secondIsLongitude) return null;

  const [lat, lng] = (firstIsLongitude ? angles.reverse() : angles).map(convertToDegrees);
  return Number.isNaN(lat + lng) ? null : { lat, lng };
}

/** Parses decimal degrees or degrees, minutes and seconds to `{lat, lng}`; null if invalid or out of range. */
export function parseCoordinates(text) {
  const pair = readCoordinatePair(text);
  return pair && pointSchema.safeParse({ latitude: pair.lat, longitude: pair.lng }).success ? pair : null;
}
