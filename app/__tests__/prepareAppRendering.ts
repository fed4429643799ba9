import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

/** Sets up a test file that renders the whole app. */
export function prepareAppRendering() {
  // The sheet and sortable libraries cause warnings about dependency arrays and mocked refs.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  // The chart library leaves a timer running, and findBy must not time out on a slow machine.
  jest.useFakeTimers();
  afterEach(() => jest.restoreAllMocks());
}
