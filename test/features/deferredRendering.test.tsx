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

const FRAME_MS = 17;
const SHEET_STAGE_COUNT = 3;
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
  act(() => jest.advanceTimersByTime(0));
}

function countCards() {
  return screen.queryAllByTestId("preset-card-name").length;
}

function measureCardBatchSizes() {
  const cardCounts = Array.from({ length: 10 }, () => {
    runOneStage();
    return countCards();
  });
  return getDifferences([0, ...cardCounts]).filter(Boolean);
}

async function advanceFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    await advanceTimers(FRAME_MS);
  }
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

test("120 ms before a beat without haptics, a sheet opens at once", async () => {
  const advanceToBeforeBeat = await startPlayback();
  await advanceToBeforeBeat(120);
  await pressButton(/^Sound/);
  expect(screen.getByText("Done")).toBeOnTheScreen();
});

test.each([
  { remainingMs: 140, isOpen: false },
  { remainingMs: 220, isOpen: true },
])(
  "$remainingMs ms before a beat with haptics, a sheet opens ahead of it: $isOpen",
  async ({ remainingMs, isOpen }) => {
    const advanceToBeforeBeat = await startPlayback({ haptics: true });
    await advanceToBeforeBeat(remainingMs);
    await pressButton(/^Sound/);
    await advanceFrames(SHEET_STAGE_COUNT);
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
    await advanceToBeforeBeat(EVENT_TO_NEXT_BEAT_MS - 20);
    expect(screen.queryByText(content)).toBeNull();
  },
);

test.each([
  { lateMs: 40, isOpen: false },
  { lateMs: 80, isOpen: true },
])(
  "with a beat's event $lateMs ms late, a waiting sheet opens: $isOpen",
  async ({ lateMs, isOpen }) => {
    const advanceToBeforeBeat = await startPlayback();
    await advanceToBeforeBeat(20);
    await pressButton(/^Sound/);
    await advanceTimers(20 + lateMs);
    expect(screen.queryByText("Done") !== null).toBe(isOpen);
  },
);

test("a sheet opens at once after Stop", async () => {
  const advanceToBeforeBeat = await startPlayback();
  await advanceToBeforeBeat(50);
  await pressButton("Stop");
  await pressButton(/^Sound/);
  expect(screen.getByText("Done")).toBeOnTheScreen();
});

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
  await advanceToBeforeBeat(EVENT_TO_NEXT_BEAT_MS - 50);
  expect(screen.getByTestId("preset-name")).toHaveTextContent("B");
});

test("preset cards mount two at a time", async () => {
  await launchApp({ presets: PRESETS });
  fireEvent.press(screen.getByTestId("open-presets"));
  expect(measureCardBatchSizes()).toEqual([2, 2]);
});

test("50 ms before a beat, preset cards mount one at a time", async () => {
  const advanceToBeforeBeat = await startPlayback();
  await advanceToBeforeBeat(400);
  fireEvent.press(screen.getByTestId("open-presets"));
  // The list mounts at the end of this call, and then queues its cards.
  act(() => jest.advanceTimersByTime(350));
  expect(measureCardBatchSizes()).toEqual([1, 1, 1, 1]);
});

test("during playback with haptics, a screen's content waits for a frame", async () => {
  const advanceToBeforeBeat = await startPlayback({ haptics: true });
  await advanceToBeforeBeat(400);
  await pressButton(/^Meter/);
  expect(screen.queryByText("Beats per bar")).toBeNull();
  await advanceFrames(1);
  expect(screen.getByText("Beats per bar")).toBeOnTheScreen();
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
