import "./appState";

import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from "react-native-reanimated";

setUpTests();

// The bottom sheet passes dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.useFakeTimers();

/** The bottom sheet's scroll view has no native node in tests. */
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

const consoleSpies = (["error", "warn"] as const).map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

afterEach(() => {
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls.splice(0));
  expect(calls.filter(([message]) => message !== EXPECTED_WARNING)).toEqual([]);
});
