export const FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'formatVersion';
export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const DISTANCE_CACHE_KEY = 'distanceCache';
export const GROUP_KEY_PREFIX = 'group:';
export const LOCATION_KEY_PREFIX = 'location:';

export function getGroupKey(groupId) {
  return GROUP_KEY_PREFIX + groupId;
}

export function getLocationKey(locationId) {
  return LOCATION_KEY_PREFIX + locationId;
}

export function getDamagedKey(key) {
  return `damaged:${key}`;
}
