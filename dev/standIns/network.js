import { createStore } from 'zustand/vanilla';

/** The network service with the controls `isOnline` and `setOnline`. */
export function createFakeNetwork({ isOnline = true } = {}) {
  const { getState, setState, subscribe } = createStore(() => isOnline);

  return {
    watchConnection(onChange) {
      onChange(getState());
      return subscribe((isNowOnline) => onChange(isNowOnline));
    },

    isOnline: getState,
    setOnline: (isNowOnline) => setState(isNowOnline),
  };
}
