const DEFAULT_APPS = [
  { id: 'apple', name: 'Apple Maps' },
  { id: 'google', name: 'Google Maps' },
  { id: 'waze', name: 'Waze' },
];

/** The maps apps service. `openedDirections` records each `{appId, destination, origin, mode}`. */
export function createFakeMapsApps({ apps = DEFAULT_APPS } = {}) {
  const openedDirections = [];

  return {
    async listInstalledApps() {
      return apps;
    },
    async openDirections(appId, directions) {
      openedDirections.push({ appId, ...directions });
    },

    openedDirections,
  };
}
