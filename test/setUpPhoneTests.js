import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();
// The first render of a test file loads the whole app, which exceeds the default of 1 s on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

let consoleMessages;

beforeEach(() => {
  // The whole app runs on real timers and a real database, so its updates arrive outside act, as they do
  // on a phone. Tests wait for them with findBy queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A console warning or error fails the test that caused it.
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
