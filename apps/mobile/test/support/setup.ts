import { format } from 'node:util';
import { cleanupAsync } from '@testing-library/react-native/pure';
import { resetDevice } from './device-state';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(resetDevice);

// A test that expects one of these replaces the method with a spy.
const complaints = [];
for (const level of ['error', 'warn'])
  console[level] = (...parts) =>
    complaints.push(new Error(`Unexpected console.${level}: ${format(...parts)}`));

afterEach(async () => {
  // At once: the library's own clean-up waits a tick first, in which the app's timers would fire outside `act`.
  await cleanupAsync();
  const [first] = complaints.splice(0);
  if (first) throw first;
});
