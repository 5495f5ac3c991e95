import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to console.error or console.warn:\n${consoleMessages.join('\n')}`);
  }
});
