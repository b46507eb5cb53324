import { act, fireEvent, screen } from "@testing-library/react-native";

import { getDifferences } from "../../src/core/statistics";
import {
  advanceTimers,
  goBack,
  launchApp,
  pressButton,
} from "../support/appDriver";

/** From one beat's event, which is 15 ms early, to the next beat at 120 BPM. */
const EVENT_TO_NEXT_BEAT_MS = 515;

const ROW_HEIGHT = 88;

const PRESETS = ["A", "B", "C", "D"].map((name) => ({ name }));

const VIEWS = [
  { control: "Settings", content: "Keep screen awake" },
  { control: "Presets", content: "D" },
  { control: /^Meter/, content: "Beats per bar" },
  { control: /^Sound/, content: "Done" },
];

/** Returns the function that plays a beat, and then leaves `remainingMs` until the next. */
async function startPlayback({ haptics = false } = {}) {
  const { advancePlayback } = await launchApp({
    settings: { haptics },
    presets: PRESETS,
  });
  await pressButton("Play");
  return async function advanceToBeforeBeat(remainingMs: number) {
    await advancePlayback(500);
    await advanceTimers(EVENT_TO_NEXT_BEAT_MS - remainingMs);
  };
}

function runOneStage() {
  act(() => jest.runOnlyPendingTimers());
}

function countCards() {
  return screen.queryAllByTestId("preset-card-name").length;
}

describe.each(VIEWS)("$control", ({ control, content }) => {
  test("opens at once early in a beat", async () => {
    const advanceToBeforeBeat = await startPlayback();
    await advanceToBeforeBeat(400);
    await pressButton(control);
    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  test("opens after an imminent beat", async () => {
    const advanceToBeforeBeat = await startPlayback();
    await advanceToBeforeBeat(50);
    await pressButton(control);
    expect(screen.queryByText(content)).toBeNull();
    await advanceToBeforeBeat(400);
    expect(screen.getByText(content)).toBeOnTheScreen();
  });
});

test.each([
  { haptics: false, isOpen: true },
  { haptics: true, isOpen: false },
])(
  "120 ms before a beat with haptics $haptics, a sheet opens at once: $isOpen",
  async ({ haptics, isOpen }) => {
    const advanceToBeforeBeat = await startPlayback({ haptics });
    await advanceToBeforeBeat(120);
    await pressButton(/^Sound/);
    expect(screen.queryByText("Done") !== null).toBe(isOpen);
  },
);

test.each([
  { control: /^Meter/, closeControl: "Save", content: "Beats per bar" },
  { control: /^Sound/, closeControl: "Close", content: "Done" },
])(
  "$closeControl closes $control after an imminent beat",
  async ({ control, closeControl, content }) => {
    const advanceToBeforeBeat = await startPlayback();
    await pressButton(control);
    await advanceToBeforeBeat(20);
    await pressButton(closeControl);
    expect(screen.getByText(content)).toBeOnTheScreen();
    await advanceTimers(20);
    expect(screen.queryByText(content)).toBeNull();
  },
);

test("a screen that the platform has dismissed unmounts at once", async () => {
  const advanceToBeforeBeat = await startPlayback();
  await pressButton("Settings");
  await advanceToBeforeBeat(20);
  await goBack();
  expect(screen.queryByText("Keep screen awake")).toBeNull();
});

test("of two presets pressed before the list closes, the second is loaded", async () => {
  const advanceToBeforeBeat = await startPlayback();
  await pressButton("Presets");
  await advanceToBeforeBeat(50);
  await pressButton(/^Load A/);
  await pressButton(/^Load B/);
  await advanceTimers(50);
  expect(screen.getByTestId("preset-name")).toHaveTextContent("B");
});

test("preset cards mount one at a time", async () => {
  await launchApp({ presets: PRESETS });
  fireEvent.press(screen.getByTestId("open-presets"));
  const cardCounts = Array.from({ length: 10 }, () => {
    runOneStage();
    return countCards();
  });
  expect(getDifferences([0, ...cardCounts]).filter(Boolean)).toEqual([
    1, 1, 1, 1,
  ]);
});

test("a screen that closes with cards still queued blocks no later sheet", async () => {
  await launchApp({ presets: PRESETS });
  fireEvent.press(screen.getByTestId("open-presets"));
  runOneStage();
  await goBack();
  await pressButton(/^Sound/);
  expect(screen.getByText("Done")).toBeOnTheScreen();
});

test("a card that scrolls into view mounts with its row", async () => {
  await launchApp({
    presets: Array.from({ length: 100 }, (_, index) => ({
      name: `Song ${index}`,
    })),
  });
  await pressButton("Presets");
  const firstCard = screen.getByText("Song 0");
  fireEvent(firstCard, "contentSizeChange", 390, 100 * ROW_HEIGHT);
  fireEvent.scroll(firstCard, {
    nativeEvent: {
      contentOffset: { y: 60 * ROW_HEIGHT },
      contentSize: { width: 390, height: 100 * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 8 * ROW_HEIGHT },
    },
  });
  expect(screen.getByText("Song 67")).toBeOnTheScreen();
});
