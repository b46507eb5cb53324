import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { createAppStore } from "../../src/app/createAppStore";
import { getDifferences } from "../../src/core/statistics";
import { createServices, type TestServices } from "./createServices";

/** More than a screen has. Each starts from a timer that the previous one set. */
const MAX_MOUNT_STAGE_COUNT = 40;

export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < MAX_MOUNT_STAGE_COUNT; index++) {
    act(() => jest.advanceTimersByTime(0));
  }
}

export async function renderApp(services: TestServices) {
  const store = createAppStore(services);
  render(<App store={store} />);
  await advanceTimers();
  return {
    ...services,
    store,
    /** Advances the audio clock. */
    advancePlayback: (durationMs: number) =>
      act(async () => services.clickEngine.advanceClock(durationMs)),
    getClickIntervalsMs() {
      const onsets = services.clickEngine.getOnsetTimesMs();
      return getDifferences(onsets).map(Math.round);
    },
    restartApp() {
      screen.unmount();
      return renderApp({ ...createServices(), storage: services.storage });
    },
  };
}

export function launchApp(storedEntries: Record<string, unknown> = {}) {
  return renderApp(createServices(storedEntries));
}

export async function pressTestId(testId: string) {
  fireEvent.press(screen.getByTestId(testId), { timeStamp: performance.now() });
  await advanceTimers();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }), {
    timeStamp: performance.now(),
  });
  await advanceTimers();
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await advanceTimers();
}

/** The system's back gesture, or the native header's button. */
export async function goBack() {
  const topScreen = screen.root
    .findAll(({ type }) => type === "RNSScreen")
    .at(-1);
  fireEvent(topScreen, "dismissed", { nativeEvent: { dismissCount: 1 } });
  await advanceTimers();
}

/** The touch reaches JavaScript `delayMs` after `timestamp`. */
export function touchDown(
  testId: string,
  timestamp = 0,
  { delayMs = 0, fingerCount = 1 } = {},
) {
  fireEvent(screen.getByTestId(testId), "responderStart", {
    timeStamp: timestamp + delayMs,
    nativeEvent: { timestamp, touches: Array(fingerCount).fill({}) },
  });
}

/** The last finger lifts. Outside the control, no press follows. */
export function endTouch(testId: string, timeStamp = 0) {
  fireEvent(screen.getByTestId(testId), "responderEnd", {
    timeStamp,
    nativeEvent: { touches: [] },
  });
}

export async function touchUp(testId: string, timeStamp = 0) {
  endTouch(testId, timeStamp);
  fireEvent.press(screen.getByTestId(testId), { timeStamp });
  await advanceTimers();
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getBpmValue() {
  return screen.getByTestId("bpm-value");
}

export function getBeatLabels(): string[] {
  return screen
    .getAllByTestId(/^beat-cell-/)
    .map((cell) => cell.props.accessibilityLabel);
}

/** Returns 0 if no cell is lit. */
export function getLitBeatNumber(): number {
  return (
    screen
      .getAllByTestId(/^beat-cell-/)
      .findIndex((cell) => within(cell).queryByTestId("beat-light")) + 1
  );
}
