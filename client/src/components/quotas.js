/** How the keys of FREE_LIMITS are presented. */
export const QUOTAS = [
  { quota: 'locations', label: 'Locations', icon: 'location-outline' },
  { quota: 'groups', label: 'Groups', icon: 'albums-outline' },
  { quota: 'exports', label: 'PDF exports', icon: 'document-text-outline' },
];
