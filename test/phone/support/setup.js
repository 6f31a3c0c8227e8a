import '@shopify/flash-list/jestSetup';

import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let complaints;

beforeEach(() => {
  // Time passes only when a test lets it, so the machine's speed decides nothing.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  complaints = [];
  console.error = console.warn = (...parts) => complaints.push(format(...parts));
});

afterEach(() => {
  jest.clearAllTimers();
  expect(complaints).toEqual([]);
});
