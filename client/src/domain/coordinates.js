import { convertDigitsToAscii } from './digits';
import { pointSchema } from './records';

const NUMBER = /[+-]?\d+(?:\.\d+)?/g;
const COORDINATE_CHARACTERS = /^[\d\s.,;:/°'"+NSEW-]+$/;
const MALFORMED_NUMBER = /\d[+-]|[+.-](?!\d)|(^|\D)\.|\.\d+\./;
const HEMISPHERE_FORMS = /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$|^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/;
// The first angle ends at a comma or semicolon, before a sign or after a decimal fraction.
const SEPARATED_ANGLES = /^(.+?(?:[,;]|\s(?=[+-])|\.\d+\b))(.+)$/s;
const LABELS = /\b(LAT(ITUDE)?|LON(G|GITUDE)?|LNG)\b(\.(?!\d))?["']?\s*[:=]?/g;
const LONGITUDE_LABEL_FIRST = /^\W*(LON|LNG)|\b(LON|LNG).*\bLAT/is;

/** Applied in order to upper-case text, to leave numbers, separators, degree signs and hemisphere letters. */
const NOTATION_REPLACEMENTS = [
  [/[−–—－]/g, '-'],
  [/[٫．]/g, '.'],
  [/[，،、]/g, ','],
  [/[′’‘´`″”“]/g, "'"],
  [/[º˚]|DEG(REES)?/g, '°'],
  [/[()[\]{}\u200B-\u200F\u202A-\u202E]/g, ' '],
  // A geo: URI or the "@48.8,2.2,17z" of a map's address, with its zoom level or uncertainty.
  [/^\s*(GEO:|@)|(\?Z=[\d.]+|;U=[\d.]+|,[\d.]+Z)\s*$/g, ''],
  [LABELS, ' '],
  [/\b(N)ORTH\b|\b(S)OUTH\b|\b(E)AST\b|\b(W)EST\b/g, '$1$2$3$4'],
  // "48D51M30SN" and "48-51-30N".
  [/(\d)D ?(\d+)M ?([\d.]+)S/g, '$1° $2 $3'],
  [/(\d)-(\d\d?)-([\d.]+ ?[NSEW])/g, '$1 $2 $3'],
  // "-.12" is -0.12.
  [/(^|[\s+-])\.(?=\d)/g, (_, prefix) => `${prefix}0.`],
  [/[.,;\s]+$/, ''],
];

function normalizeNotation(text) {
  const notation = NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertDigitsToAscii(text).toUpperCase(),
  ).trim();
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
  const secondAngleIndex = numbers.length === 2 ? 1 : findSecondAngleIndex(notation);
  return secondAngleIndex > 0
    ? [{ numbers: numbers.slice(0, secondAngleIndex) }, { numbers: numbers.slice(secondAngleIndex) }]
    : null;
}

const countNumbers = (text) => text.match(NUMBER)?.length ?? 0;

/** Returns the index of the second angle's first number, or -1. */
function findSecondAngleIndex(notation) {
  const parts = notation.split('°');
  if (parts.length === 3) return countNumbers(`${parts[0]} ${parts[1]}`) - 1;

  // Without degree signs, a separator and equal number counts distinguish two angles from a telephone number.
  const separatedAngles = notation.match(SEPARATED_ANGLES);
  if (separatedAngles === null) return -1;
  const [firstCount, secondCount] = separatedAngles.slice(1).map(countNumbers);
  return firstCount === secondCount ? firstCount : -1;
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
  const longitudeIndex = LONGITUDE_LABEL_FIRST.test(text) ? 0 : 1;
  const [firstIsLongitude, secondIsLongitude] = angles.map(({ hemisphere }, index) =>
    hemisphere ? 'EW'.includes(hemisphere) : index === longitudeIndex,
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
