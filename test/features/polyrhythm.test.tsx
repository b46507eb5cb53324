import { screen } from "@testing-library/react-native";

import {
  advanceTimers,
  launchApp,
  pressButton,
  selectOption,
} from "../support/appDriver";

test("defaults to 3:4, Wood against Rim", async () => {
  await launchApp();
  await selectOption("Polyrhythm");
  expect(screen.getByText("BPM · 3:4")).toBeOnTheScreen();
  expect(
    screen.getAllByRole("button", {
      name: /^Voice (A sound, Wood|B sound, Rim)$/,
    }),
  ).toHaveLength(2);
});

test("remembers its setup while another mode is on", async () => {
  await launchApp();
  await selectOption("Polyrhythm");
  await pressButton("Increase Voice B pulses");
  await selectOption("Standard");
  await selectOption("Polyrhythm");
  expect(screen.getByText("BPM · 3:5")).toBeOnTheScreen();
});

test("a new ratio starts with the next cycle", async () => {
  const lastState = { mode: "poly", bpm: 100, poly: { a: 1, b: 2 } };
  const { advancePlayback, getClickIntervalsMs } = await launchApp({
    settings: { lastState },
  });
  await pressButton("Play");
  await advancePlayback(200);
  await pressButton("Increase Voice B pulses");
  await advancePlayback(1150);
  expect(getClickIntervalsMs()).toEqual([300, 300, 200, 200, 200]);
});

test("the dials end at 1 and 16", async () => {
  await launchApp({
    settings: { lastState: { mode: "poly", poly: { a: 1, b: 16 } } },
  });
  expect(
    screen.getByRole("button", { name: "Decrease Voice A pulses" }),
  ).toBeDisabled();
  expect(
    screen.getByRole("button", { name: "Increase Voice B pulses" }),
  ).toBeDisabled();
});

test("a voice of one pulse blinks", async () => {
  const { advancePlayback } = await launchApp({
    settings: { lastState: { mode: "poly", poly: { b: 1 } } },
  });
  await pressButton("Play");
  await advancePlayback(100);
  expect(screen.getByTestId("pulse-light-b")).toBeOnTheScreen();
  await advanceTimers(250);
  expect(screen.queryByTestId("pulse-light-b")).toBeNull();
});
