import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTimers,
  getLitBeatNumber,
  launchApp,
  pressButton,
  pressTestId,
  selectOption,
} from "../support/appDriver";

async function playAtVolume(volumePercent: number) {
  const app = await launchApp();
  await pressButton("Sound, Click");
  fireEvent(
    screen.getByTestId("volume-slider", { includeHiddenElements: true }),
    "valueChange",
    volumePercent,
  );
  await pressTestId("sound-play");
  await app.advancePlayback(200);
  await pressButton("Done");
  return app;
}

test("the sheet stays open when a sound is picked", async () => {
  await launchApp();
  await pressButton("Sound, Click");
  await selectOption("Rim");
  expect(screen.getByRole("radio", { name: "Rim" })).toBeChecked();
});

test("the slider sets the level of what the sheet plays", async () => {
  const fullPeak = (await playAtVolume(100)).clickEngine.getPeakAt(100);
  screen.unmount();
  const { clickEngine } = await playAtVolume(50);
  expect(clickEngine.getPeakAt(100) / fullPeak).toBeCloseTo(0.25);
});

test("at volume 0 the main screen says Muted", async () => {
  await playAtVolume(0);
  expect(screen.getByText("Muted")).toBeOnTheScreen();
});

test("at volume 0 the beats still light", async () => {
  await playAtVolume(0);
  expect(getLitBeatNumber()).toBe(1);
});

test("a screen reader adjusts the volume", async () => {
  await launchApp();
  await pressButton("Sound, Click");
  const slider = screen.getByRole("slider", { name: "Volume" });
  fireEvent(slider, "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  await advanceTimers();
  expect(slider).toHaveAccessibilityValue({ text: "95%" });
});
