import { screen } from "@testing-library/react-native";

import {
  getBpmValue,
  launchApp,
  pressButton,
  pressTestId,
  selectOption,
} from "../support/appDriver";

test("choosing a mode never changes the tempo", async () => {
  await launchApp({
    settings: { lastState: { bpm: 72, drift: { targetBpm: 120 } } },
  });
  for (const mode of ["Drift", "Polyrhythm", "Standard"]) {
    await selectOption(mode);
    expect(getBpmValue()).toHaveTextContent("72");
  }
});

test.each([
  {
    mode: "standard",
    kept: {
      poly: { a: 5, b: 7 },
      trainer: { step: 9 },
      drift: { amountPercent: 9 },
    },
  },
  { mode: "poly", kept: { meterNum: 7, sound: "rim", trainer: { step: 9 } } },
])(
  "a $mode preset leaves the other modes' setups alone",
  async ({ mode, kept }) => {
    const { storage } = await launchApp({
      settings: { lastState: kept },
      presets: [{ state: { mode, bpm: 90, poly: {}, trainer: {}, drift: {} } }],
    });
    await pressTestId("preset-next");
    expect(storage.readJson("settings").lastState).toMatchObject({
      ...kept,
      bpm: 90,
    });
  },
);

test("a ratio that is put back is not pending", async () => {
  await launchApp({ settings: { lastState: { mode: "poly" } } });
  await pressButton("Play");
  await pressButton("Increase Voice A pulses");
  await pressButton("Decrease Voice A pulses");
  expect(screen.queryByText("Starts next bar")).toBeNull();
});

test("a pending change counts the beats left", async () => {
  const { advancePlayback } = await launchApp();
  await pressButton("Play");
  await advancePlayback(700);
  await selectOption("Drift");
  expect(screen.getByText("3 beats left")).toBeOnTheScreen();
  await advancePlayback(1000);
  expect(screen.getByText("1 beat left")).toBeOnTheScreen();
});

describe("Drift's statistics", () => {
  async function playWideDrift() {
    const app = await launchApp({
      settings: {
        lastState: {
          mode: "drift",
          drift: { targetBpm: 200, amountPercent: 15 },
        },
      },
      presets: [
        {
          state: { mode: "drift", drift: { targetBpm: 60, amountPercent: 1 } },
        },
      ],
    });
    await pressButton("Play");
    await app.advancePlayback(10_000);
    return app;
  }

  test.each(["preset-next", "bpm-up"])(
    "are cleared by %s while stopped",
    async (testId) => {
      await playWideDrift();
      await pressButton("Stop");
      await pressTestId(testId);
      expect(screen.queryByTestId("drift-summary")).toBeNull();
    },
  );

  test("start afresh when a preset loads during playback", async () => {
    const { advancePlayback } = await playWideDrift();
    await pressTestId("preset-next");
    await advancePlayback(10_000);
    await pressButton("Stop");
    expect(screen.getByTestId("drift-summary")).toHaveTextContent(
      /Maximum deviation0\.[0-6] BPM/,
    );
  });
});
