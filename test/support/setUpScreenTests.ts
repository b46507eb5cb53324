import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from "react-native-reanimated";

import { removeAppStateListeners } from "./appState";
import { takeLoggedLines } from "./consoleLog";

setUpTests();

// The bottom sheet passes dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.useFakeTimers();

afterEach(() => {
  removeAppStateListeners();
  expect(takeLoggedLines()).toEqual([]);
});
