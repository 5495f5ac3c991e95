import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  watchConnection(onChange) {
    let isWatching = true;
    let isOnline;

    // Android repeats its event whenever the signal strength changes.
    function reportState({ isConnected }) {
      if (!isWatching || isConnected === isOnline) return;
      isOnline = isConnected;
      onChange(isOnline);
    }

    // An event is newer than the initial state, even if it arrives first.
    function reportInitialState(state) {
      if (isOnline === undefined) reportState(state);
    }

    const subscription = addNetworkStateListener(reportState);
    // With an unknown state the app should try its requests, not report being offline.
    getNetworkStateAsync().then(reportInitialState, () => reportInitialState({ isConnected: true }));

    return () => {
      isWatching = false;
      subscription.remove();
    };
  },
};
