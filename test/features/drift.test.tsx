import { screen } from "@testing-library/react-native";

import {
  getBpmValue,
  launchApp,
  pressButton,
  pressTestId,
  selectOption,
} from "../support/appDriver";

function launchDrift() {
  return launchApp({ settings: { lastState: { mode: "drift", bpm: 200 } } });
}

test("the tempo controls and the chips edit the setup", async () => {
  const { storage } = await launchDrift();
  await pressTestId("bpm-up");
  await pressButton("Drift amount, 5%");
  await selectOption("12%");
  await pressButton("Drift speed, Medium");
  await selectOption(/^Fast/);
  expect(storage.readJson("settings").lastState.drift).toEqual({
    targetBpm: 201,
    amountPercent: 12,
    speed: "fast",
  });
});

test("the number stays on the target while the tempo drifts", async () => {
  const { advancePlayback } = await launchDrift();
  await pressButton("Play");
  await advancePlayback(3000);
  expect(getBpmValue()).toHaveTextContent("200");
});

test("the summary covers the whole run, not just the graph's 30 s", async () => {
  const { advancePlayback, clickEngine } = await launchDrift();
  await pressButton("Play");
  await advancePlayback(45_000);
  await pressButton("Stop");

  const deviations = clickEngine.events.flatMap((event) =>
    event.type === "beat" ? [Math.abs(event.bpm - 200)] : [],
  );
  const mean =
    deviations.reduce((sum, deviation) => sum + deviation) / deviations.length;
  for (const bpm of [mean, Math.max(...deviations)]) {
    expect(
      screen.getByText(`${bpm.toFixed(1)} BPM · ${(bpm / 2).toFixed(1)}%`),
    ).toBeOnTheScreen();
  }
});

test("the count-in does not count toward the summary", async () => {
  const { advancePlayback } = await launchApp({
    settings: { countIn: true, lastState: { mode: "drift" } },
  });
  await pressButton("Play");
  await advancePlayback(1500);
  await pressButton("Stop");
  expect(screen.queryByTestId("drift-summary")).toBeNull();
});
