/** The free version's limits, by quota name. */
export const FREE_LIMITS = { locations: 20, groups: 2, exports: 3 };

export class LimitError extends Error {
  /** @param {'locations' | 'groups' | 'exports'} quota */
  constructor(quota) {
    super(`The free limit of ${FREE_LIMITS[quota]} ${quota} would be exceeded`);
    this.name = 'LimitError';
    this.quota = quota;
  }
}

function getUsedCount({ locations, groups, entitlement }, quota) {
  return { locations: locations.size, groups: groups.size, exports: entitlement.exportsUsed }[quota];
}

export function getRemainingCount(data, quota) {
  return data.entitlement.unlocked ? Infinity : Math.max(0, FREE_LIMITS[quota] - getUsedCount(data, quota));
}

/** Throws a LimitError if `addedCount` more items do not fit in `quota`. */
export function assertQuota(data, quota, addedCount) {
  if (addedCount > getRemainingCount(data, quota)) {
    throw new LimitError(quota);
  }
}
