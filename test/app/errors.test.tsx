import { screen } from "@testing-library/react-native";

import { launchApp, pressButton, pressTestId } from "../support/appDriver";
import { takeLoggedLines } from "../support/consoleLog";

test("a failed start logs its cause", async () => {
  const { clickEngine } = await launchApp();
  clickEngine.start = () =>
    Promise.reject(new Error("Audio focus was refused"));
  await pressButton("Play");
  expect(takeLoggedLines()).toEqual([
    "clickEngine.start failed: Error: Audio focus was refused",
  ]);
});

test("a failed update logs its cause", async () => {
  const { clickEngine } = await launchApp();
  clickEngine.update = () => Promise.reject(new Error("bpm is 0"));
  await pressButton("Play");
  await pressTestId("bpm-up");
  expect(takeLoggedLines()).toEqual([
    "clickEngine.update failed: Error: bpm is 0",
  ]);
});

describe("an error while rendering", () => {
  async function crashSettings() {
    const app = await launchApp();
    await pressButton("Play");
    app.haptics.isSupported = () => {
      throw new Error("no vibrator service");
    };
    await pressTestId("open-settings");
    return { ...app, log: takeLoggedLines().join() };
  }

  test("stops playback", async () => {
    const { clickEngine } = await crashSettings();
    expect(await clickEngine.getStatus()).toEqual({ isPlaying: false });
  });

  test("is logged", async () => {
    expect((await crashSettings()).log).toContain("no vibrator service");
  });

  test("offers to try again", async () => {
    await crashSettings();
    await pressButton("Try again");
    expect(screen.getByTestId("play-button")).toBeOnTheScreen();
  });
});
