import { createStore } from 'zustand/vanilla';

export const DEFAULT_POSITION = { latitude: 45.5231, longitude: -122.6765 };

/**
 * The position service with the controls `setPermission` and `moveTo`. A `position` of null means no fix yet.
 * As on a phone, watchers get nothing without permission, and only an `askable` permission can be requested.
 */
export function createFakePosition({
  permission = 'askable',
  permissionAfterRequest = 'granted',
  position = DEFAULT_POSITION,
} = {}) {
  const { getState, setState, subscribe } = createStore(() => ({
    permission,
    position,
    settingsOpenCount: 0,
  }));

  return {
    async getPermission() {
      return getState().permission;
    },
    async requestPermission() {
      if (getState().permission === 'askable') setState({ permission: permissionAfterRequest });
      return getState().permission;
    },
    watchPosition(onPosition) {
      function reportPosition(state) {
        if (state.permission === 'granted' && state.position) onPosition(state.position);
      }
      reportPosition(getState());
      return subscribe(reportPosition);
    },
    async openSettings() {
      setState({ settingsOpenCount: getState().settingsOpenCount + 1 });
    },

    getSettingsOpenCount: () => getState().settingsOpenCount,
    setPermission: (nextPermission) => setState({ permission: nextPermission }),
    moveTo: (point) => setState({ position: point }),
  };
}
