import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '../../src/services/network';

jest.mock('expo-network');

const subscription = { remove: jest.fn() };
const onChange = jest.fn();

function emitState(isConnected) {
  addNetworkStateListener.mock.lastCall[0]({ isConnected });
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  addNetworkStateListener.mockReturnValue(subscription);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

test('reports the initial state and each change once', async () => {
  network.watchConnection(onChange);
  await flushPromises();

  [true, false, false, true].forEach(emitState);

  expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});

test('an event overrides an initial state that resolves later', async () => {
  network.watchConnection(onChange);

  emitState(false);
  await flushPromises();

  expect(onChange.mock.calls).toEqual([[false]]);
});

test('an unreadable initial state counts as online', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

  network.watchConnection(onChange);
  await flushPromises();

  expect(onChange.mock.calls).toEqual([[true]]);
});

test('reports nothing after unsubscribing', async () => {
  network.watchConnection(onChange)();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
