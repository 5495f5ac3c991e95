import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-draggable-flatlist calls this API whenever its data changes.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.filter((message) => !message.startsWith(LIBRARY_WARNING));
  if (unexpectedMessages.length > 0) {
    throw new Error(`The test wrote to console.error or console.warn:\n${unexpectedMessages.join('\n')}`);
  }
});
