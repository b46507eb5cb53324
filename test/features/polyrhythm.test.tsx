import { screen } from "@testing-library/react-native";

import { launchApp, pressButton, selectOption } from "../support/appDriver";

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
