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
