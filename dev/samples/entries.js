import { DEFAULT_GROUP_ID } from '../../client/src/domain/records';
import { SWATCHES } from '../../client/src/domain/swatches';
import {
  ENTITLEMENT_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getGroupKey,
  getLocationKey,
  SETTINGS_KEY,
} from '../../client/src/store/storageKeys';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const GROUP_AGE_DAYS = 400;

function getTimestamp(now, ageDays) {
  return new Date(now - ageDays * MS_PER_DAY).toISOString();
}

function buildLocation({ place, swatchName, ageDays, notes = '' }, groupId, index, now) {
  const createdAt = getTimestamp(now, ageDays);
  const swatch = SWATCHES.find(({ name }) => name === swatchName) ?? SWATCHES[index % SWATCHES.length];
  return {
    id: `${groupId}-location-${index + 1}`,
    groupId,
    name: place.name,
    address: place.address,
    latitude: place.lat,
    longitude: place.lng,
    notes,
    color: swatch.color,
    sourceType: place.sourceRef ? 'search' : 'pin',
    sourceRef: place.sourceRef ?? null,
    customOrder: index,
    createdAt,
    modifiedAt: createdAt,
  };
}

function buildGroupPairs({ id, name, locations }, now) {
  const newestAgeDays = locations.reduce((age, { ageDays }) => Math.min(age, ageDays), GROUP_AGE_DAYS);
  const group = {
    id,
    name,
    createdAt: getTimestamp(now, GROUP_AGE_DAYS),
    modifiedAt: getTimestamp(now, newestAgeDays),
    sortMode: 'distance',
    isDefault: id === DEFAULT_GROUP_ID,
    originLocationId: null,
  };
  const records = locations.map((location, index) => buildLocation(location, id, index, now));
  return [[getGroupKey(id), group], ...records.map((record) => [getLocationKey(record.id), record])];
}

/**
 * Returns a sample in the stored format, as `[key, jsonString]` pairs.
 *
 * @param {object} sample
 * @param {object[]} sample.groups `{id, name, locations}`; the first is active. A location is
 *   `{place, ageDays, swatchName, notes}`, where `place` is a search result and the last two are optional.
 * @param {Date|number} now
 */
export function buildEntries({ groups, isUnlocked = false, exportsUsed = 0 }, now) {
  const settings = {
    unit: 'mi',
    distanceMode: 'driving',
    mapType: 'standard',
    groupSort: 'name',
    activeGroupId: groups[0].id,
    tutorialDone: true,
  };
  const entitlement = {
    unlocked: isUnlocked,
    purchaseId: isUnlocked ? 'sample-purchase' : null,
    purchasedAt: isUnlocked ? getTimestamp(now, GROUP_AGE_DAYS) : null,
    exportsUsed,
  };
  return [
    [FORMAT_VERSION_KEY, FORMAT_VERSION],
    [SETTINGS_KEY, settings],
    [ENTITLEMENT_KEY, entitlement],
    ...groups.flatMap((group) => buildGroupPairs(group, now)),
  ].map(([key, value]) => [key, JSON.stringify(value)]);
}
