import { screen } from "@testing-library/react-native";

import {
  fillField,
  getBeatLabels,
  getLitBeatNumber,
  launchApp,
  pressButton,
  selectOption,
} from "../support/appDriver";

const GROUPING_LABEL = "Grouping (optional)";

async function pickMeter(meter: string) {
  await pressButton(/^Meter/);
  await selectOption(meter);
}

test("a longer bar keeps the existing accents", async () => {
  await launchApp({
    settings: { lastState: { accents: ["normal", "silent"] } },
  });
  await pickMeter("3/4");
  await pressButton("Save");
  expect(getBeatLabels()).toEqual([
    "Beat 1, normal",
    "Beat 2, silent",
    "Beat 3, normal",
  ]);
});

test("a compound meter fills in groups of three", async () => {
  await launchApp();
  await pickMeter("9/8");
  expect(screen.getByLabelText(GROUPING_LABEL)).toHaveDisplayValue("3+3+3");
});

test("the caption names the note of a custom meter", async () => {
  await launchApp();
  await pressButton(/^Meter/);
  await pressButton("Increase beats per bar");
  await selectOption("16");
  await pressButton("Save");
  expect(screen.getByRole("button", { name: "Meter, 5/16" })).toBeOnTheScreen();
  expect(screen.getByText("BPM · sixteenths")).toBeOnTheScreen();
});

test("a wrong grouping is explained, kept and not saved", async () => {
  const { storage } = await launchApp();
  await pickMeter("7/8");
  fillField(GROUPING_LABEL, "3+3+2");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Groups add up to 8, not 7",
  );
  expect(screen.getByLabelText(GROUPING_LABEL)).toHaveDisplayValue("3+3+2");
  expect(storage.writtenKeys).toEqual([]);
});

test("a meter saved during playback lights only from the next bar", async () => {
  const { advancePlayback } = await launchApp();
  await pressButton("Play");
  await advancePlayback(500);
  await pickMeter("3/4");
  await pressButton("Save");

  await advancePlayback(1000);
  expect(screen.getByText("Starts next bar")).toBeOnTheScreen();
  expect(getLitBeatNumber()).toBe(0);

  await advancePlayback(1000);
  expect(screen.queryByText("Starts next bar")).toBeNull();
  expect(getLitBeatNumber()).toBe(1);
});

describe("a compound meter", () => {
  const launchInEighths = (lastState: object, settings = {}) =>
    launchApp({
      settings: { ...settings, lastState: { meterDen: 8, ...lastState } },
    });

  test("plays a jig typed as 140 dotted quarters", async () => {
    const { advancePlayback, getClickIntervalsMs } = await launchInEighths({
      bpm: 140,
    });
    await pickMeter("6/8");
    await selectOption("Dotted quarters");
    await pressButton("Save");
    await pressButton("Play");
    await advancePlayback(600);
    expect(getClickIntervalsMs()).toEqual([143, 143, 143]);
  });

  test("keeps dotted notes when another compound meter is picked", async () => {
    await launchInEighths({ grouping: [3, 3], tempoUnit: "dotted" });
    await pickMeter("12/8");
    await pressButton("Save");
    expect(screen.getByText("BPM · dotted quarters")).toBeOnTheScreen();
  });

  test("counts cells when a simple meter is picked", async () => {
    await launchInEighths({ grouping: [3, 3], tempoUnit: "dotted" });
    await pickMeter("7/8");
    await pressButton("Save");
    expect(screen.getByText("BPM · eighths")).toBeOnTheScreen();
  });

  test("gives one haptic pulse per dotted note", async () => {
    const { advancePlayback, haptics } = await launchInEighths(
      { grouping: [3, 3], tempoUnit: "dotted" },
      { haptics: true },
    );
    await pressButton("Play");
    await advancePlayback(1000);
    expect(haptics.pulses).toEqual(["strong", "normal"]);
  });

  test("keeps its grouping when its own chip is tapped", async () => {
    await launchInEighths({ grouping: [2, 2, 2, 3] });
    await pickMeter("9/8");
    expect(screen.getByLabelText(GROUPING_LABEL)).toHaveDisplayValue("2+2+2+3");
  });

  test("loses a grouping that the user did not type when the beats change", async () => {
    await launchInEighths({ grouping: [3, 3] });
    await pressButton(/^Meter/);
    await pressButton("Increase beats per bar");
    await pressButton("Save");
    expect(
      screen.getByRole("button", { name: "Meter, 7/8" }),
    ).toBeOnTheScreen();
  });
});

test("a typed grouping survives a change of the beats", async () => {
  await launchApp();
  await pressButton(/^Meter/);
  fillField(GROUPING_LABEL, "3+3");
  await pressButton("Increase beats per bar");
  expect(screen.getByLabelText(GROUPING_LABEL)).toHaveDisplayValue("3+3");
});

test("a grouping chip fills in the field", async () => {
  await launchApp();
  await pickMeter("7/8");
  await selectOption("3+2+2");
  expect(screen.getByLabelText(GROUPING_LABEL)).toHaveDisplayValue("3+2+2");
});

test.each([
  [8, "quarter", "Eighth"],
  [8, "eighth", "Sixteenth"],
  [8, "sixteenth", "Thirty-second"],
  [2, "quarter", "Half"],
  [2, "sixteenth", "Eighth"],
  [16, "sixteenth", "Sixty-fourth"],
  [16, "triplet", "Triplet"],
])("over %i, the stored %s reads %s", async (meterDen, subdivision, name) => {
  await launchApp({ settings: { lastState: { meterDen, subdivision } } });
  expect(
    screen.getByRole("button", { name: `Subdivision, ${name}` }),
  ).toBeOnTheScreen();
});
