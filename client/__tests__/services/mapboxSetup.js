import '@rnmapbox/maps/setup-jest';

import { NativeModules } from 'react-native';

// The library's Jest setup lacks these event types, which both native modules define.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});
