import { screen } from "@testing-library/react-native";

import {
  fillField,
  getBpmValue,
  getLitBeatNumber,
  launchApp,
  pressButton,
  pressTestId,
  selectOption,
} from "../support/appDriver";

/** Bar 1 ends at 4,100 ms and bar 2 at 6,500 ms. */
async function startRamp(trainer = {}) {
  const lastState = {
    mode: "trainer",
    trainer: {
      startBpm: 60,
      endBpm: 120,
      step: 40,
      barsPerStep: 1,
      ...trainer,
    },
  };
  const app = await launchApp({ settings: { lastState } });
  await pressButton("Play");
  return app;
}

test("accepts numbers as people type them", async () => {
  await launchApp();
  await selectOption("Trainer");
  fillField("Start BPM", " 92,5 ");
  fillField("End BPM", "90");
  fillField("Step", ",5");
  expect(screen.getByText("92.5 → 90, −0.5 every 4 bars")).toBeOnTheScreen();
  expect(screen.getByText(/^Reaches 90 after 20 bars/)).toBeOnTheScreen();
});

test("explains each invalid field and does not start", async () => {
  const { clickEngine } = await launchApp();
  await selectOption("Trainer");
  fillField("Step", "51");
  fillField("Bars per step", "2.5");
  await pressButton("Start");
  expect(
    screen.getAllByRole("alert").map((alert) => alert.props.children),
  ).toEqual(["Must be from 0.1 to 50", "Use a whole number"]);
  expect(await clickEngine.getStatus()).toEqual({ isPlaying: false });
});

test("closing the sheet changes nothing", async () => {
  const { storage } = await launchApp();
  await selectOption("Trainer");
  fillField("Start BPM", "60");
  await pressButton("Close");
  expect(screen.getByRole("radio", { name: "Standard" })).toBeChecked();
  expect(storage.writtenKeys).toEqual([]);
});

test("a reopened sheet shows the ramp that is playing, not abandoned text", async () => {
  await startRamp();
  await selectOption("Trainer");
  fillField("Start BPM", "x");
  await pressButton("Close");
  await selectOption("Trainer");
  expect(screen.getByLabelText("Start BPM")).toHaveDisplayValue("60");
});

test("the banner shows the tempo, the target and the bar counter", async () => {
  const { advancePlayback } = await startRamp({ barsPerStep: 2 });
  await advancePlayback(4500);
  expect(screen.getByTestId("trainer-banner")).toHaveTextContent(
    /60 → 120 BPMBar 2 of 2 · next 100/,
  );
});

test("the ramp hides the step buttons", async () => {
  await startRamp();
  expect(screen.queryAllByTestId(/^bpm-(up|down)/)).toEqual([]);
});

test.each(["bpm-wheel", "tap-button"])(
  "the ramp disables %s",
  async (testId) => {
    await startRamp();
    expect(screen.getByTestId(testId)).toBeDisabled();
  },
);

test("the number opens the Trainer sheet", async () => {
  await startRamp();
  await pressButton(/edit ramp/);
  expect(screen.getByLabelText("End BPM")).toHaveDisplayValue("120");
});

test("an accent edit does not restart the ramp", async () => {
  const { advancePlayback } = await startRamp();
  await advancePlayback(4500);
  await pressTestId("beat-cell-2");
  await advancePlayback(2400);
  expect(getBpmValue()).toHaveTextContent("120");
});

test("a pending meter keeps the tempo that the ramp has reached", async () => {
  const { advancePlayback } = await startRamp();
  await advancePlayback(4500);
  await pressButton(/^Meter/);
  await selectOption("3/4");
  await pressButton("Save");
  expect(getBpmValue()).toHaveTextContent("100");
});

test("Play restarts the ramp", async () => {
  const { advancePlayback } = await startRamp();
  await advancePlayback(4500);
  await pressButton("Stop");
  await pressButton("Play");
  await advancePlayback(500);
  expect(getBpmValue()).toHaveTextContent("60");
});

test("Start during playback restarts the ramp on the next bar", async () => {
  const { advancePlayback, getClickIntervalsMs } = await startRamp();
  await advancePlayback(4500);
  await selectOption("Trainer");
  await pressButton("Start");
  await advancePlayback(3200);
  expect(getClickIntervalsMs().slice(4)).toEqual([600, 600, 600, 600, 1000]);
});

test("exiting keeps the position in the bar", async () => {
  const { advancePlayback } = await startRamp();
  await advancePlayback(4800);
  await pressButton("Exit Trainer");
  await advancePlayback(600);
  expect(getLitBeatNumber()).toBe(3);
});

test("stopping at the end returns the screen to stopped", async () => {
  const { advancePlayback } = await startRamp({
    endBpm: 100,
    endBehaviour: "stop",
  });
  await advancePlayback(6400);
  expect(screen.getByText("Screen stays on")).toBeOnTheScreen();
  await advancePlayback(200);
  expect(screen.getByTestId("play-button")).toHaveAccessibleName("Play");
  expect(screen.queryByText("Screen stays on")).toBeNull();
});

describe("a ramp that was stopped part-way", () => {
  async function stopInSecondStep() {
    const app = await startRamp({ barsPerStep: 2 });
    await app.advancePlayback(11_000);
    await pressButton("Stop");
    return app;
  }

  test("keeps the tempo reached on screen", async () => {
    await stopInSecondStep();
    expect(
      screen.getByRole("button", { name: /^100 BPM reached/ }),
    ).toBeOnTheScreen();
  });

  test("exits at the tempo reached", async () => {
    await stopInSecondStep();
    await pressButton("Exit Trainer");
    expect(getBpmValue()).toHaveTextContent("100");
  });

  test("continues from the start of its step", async () => {
    const { advancePlayback, getClickIntervalsMs } = await stopInSecondStep();
    await pressButton("Continue");
    await advancePlayback(5400);
    expect(getClickIntervalsMs().slice(-9)).toEqual([
      ...Array(8).fill(600),
      500,
    ]);
  });
});

test("a ramp that has ended says so, at its end tempo", async () => {
  const { advancePlayback } = await startRamp({ endBehaviour: "stop" });
  await advancePlayback(10_000);
  expect(screen.getByTestId("trainer-banner")).toHaveTextContent(
    /^120 BPMFinished/,
  );
});

test("without decimals, the banner names the next tempo that differs", async () => {
  const { advancePlayback } = await startRamp({
    startBpm: 241,
    endBpm: 250,
    step: 0.2,
  });
  await advancePlayback(200);
  expect(screen.getByTestId("trainer-banner")).toHaveTextContent(/next 242/);
});
