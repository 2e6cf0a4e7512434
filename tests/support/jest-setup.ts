import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// Both libraries need a native runtime, and ship these implementations for Jest.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so every bottom sheet would log this warning.
const MISSING_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== MISSING_NODE_HANDLE_WARNING) logWarning(message, ...details);
};

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 15_000 });
