import { DEFAULT_POSITION } from '../standIns/position';
import { createSeededRandom } from '../standIns/random';

const MAX_AGE_DAYS = 365;
const DEGREES_PER_SQUARE_ROOT_OF_COUNT = 0.006;

const NAME_PREFIXES =
  `Alder|Bäcker|Birchwood|Canal|Château|Copper|École|Eastgate|Fjörd|García|Harbor|Ivy|Juniper|Kōbe|
Łódź|Maple|McAllister’s|Northside|O’Neill|Orchard|Peña|Quarry|Riverside|São Bento|7 Oaks|Union|Vine|Willow|Zürich`.split(
    /\|\s*/,
  );
const NAME_SUFFIXES =
  `Bakery|Books|Café|Clinic|Crêperie|Dental|Flat|Florist|Garage|Grocery|Gym|Hardware|Market|
Pharmacy|Studio|Taquería|Warehouse`.split(/\|\s*/);
const STREETS =
  `Alder Street|Bäckerstraße|Canal Street|College Street|Foundry Lane|Harbor Square|Maple Avenue|
Market Street|Mill Road|Orchard Row|Ridge Road|Rue de l’Église|Union Avenue|Willow Walk`.split(/\|\s*/);
const NOTES = [
  '',
  '',
  '',
  'Ring twice.',
  'Closed on Mondays.',
  'Park behind the building.\nUse the side door.',
];

/** Returns the same `count` sample locations on every call, spread evenly around the default position. */
export function buildRandomLocations(count) {
  const getRandom = createSeededRandom(1_234_567);
  const getInteger = (max) => 1 + Math.floor(getRandom() * max);
  const pickItem = (items) => items[getInteger(items.length) - 1];
  const spanDegrees = DEGREES_PER_SQUARE_ROOT_OF_COUNT * Math.sqrt(count);
  const getCoordinate = (center) => Number((center + (getRandom() - 0.5) * spanDegrees).toFixed(6));

  return Array.from({ length: count }, () => {
    const branchNumber = getRandom() < 0.4 ? ` ${getInteger(120)}` : '';
    return {
      place: {
        name: `${pickItem(NAME_PREFIXES)} ${pickItem(NAME_SUFFIXES)}${branchNumber}`,
        address: `${getInteger(999)} ${pickItem(STREETS)}, Riverton`,
        lat: getCoordinate(DEFAULT_POSITION.latitude),
        lng: getCoordinate(DEFAULT_POSITION.longitude),
      },
      ageDays: getRandom() ** 2 * MAX_AGE_DAYS,
      notes: pickItem(NOTES),
    };
  });
}
