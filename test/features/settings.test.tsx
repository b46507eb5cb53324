import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  getBpmValue,
  goBack,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  selectOption,
} from "../support/appDriver";
import { createServices } from "../support/createServices";

async function toggleSetting(testId: string) {
  await pressTestId("open-settings");
  const control = screen.getByTestId(testId);
  fireEvent(control, "valueChange", !control.props.value);
  await goBack();
}

test.each([
  ["Decimal BPM", "setting-decimal", true],
  ["Count-in", "setting-count-in", true],
  ["Haptics", "setting-haptics", true],
  ["Play with other apps", "setting-mix", true],
  ["Keep screen awake", "setting-keep-awake", false],
])("%s survives a restart", async (title, testId, checked) => {
  const { restartApp } = await launchApp();
  await toggleSetting(testId);
  await restartApp();
  await pressTestId("open-settings");
  expect(
    screen.getByRole("switch", { name: new RegExp(title), checked }),
  ).toBeOnTheScreen();
});

test("the theme applies at once", async () => {
  await launchApp();
  await pressTestId("open-settings");
  await selectOption("Dark");
  expect(screen.getByText("Decimal BPM")).toHaveStyle({
    color: "#DDE4E1",
  });
});

test("turning decimals off rounds the tempo from the next beat", async () => {
  const { advancePlayback, getClickIntervalsMs } = await launchApp({
    settings: { decimalBpm: true, lastState: { bpm: 59.5 } },
  });
  await pressButton("Play");
  await advancePlayback(500);
  await toggleSetting("setting-decimal");
  await advancePlayback(2000);
  expect(getBpmValue()).toHaveTextContent("60");
  expect(getClickIntervalsMs()).toEqual([1008, 1000]);
});

test("the swing ratio moves the offbeat during playback", async () => {
  const { advancePlayback, getClickIntervalsMs } = await launchApp({
    settings: { lastState: { bpm: 60, subdivision: "swing" } },
  });
  await pressButton("Play");
  await advancePlayback(500);
  await pressTestId("open-settings");
  await pressButton("Increase swing ratio");
  await advancePlayback(1800);
  expect(getClickIntervalsMs()).toEqual([660, 340, 670, 330]);
});

test("the count-in is captioned for one bar", async () => {
  const { advancePlayback } = await launchApp();
  await toggleSetting("setting-count-in");
  await pressButton("Play");
  await advancePlayback(2000);
  expect(screen.getByText("Count-in")).toBeOnTheScreen();
  await advancePlayback(200);
  expect(screen.queryByText("Count-in")).toBeNull();
});

describe("haptics", () => {
  async function startWithHaptics(lastState = {}) {
    const app = await launchApp({ settings: { haptics: true, lastState } });
    await pressButton("Play");
    return app;
  }

  test("pulse on every beat, silent ones too, and on no subdivision", async () => {
    const { advancePlayback, haptics } = await startWithHaptics({
      accents: ["strong", "normal", "silent"],
      subdivision: "triplet",
    });
    await advancePlayback(1500);
    expect(haptics.pulses).toEqual(["strong", "normal", "silent"]);
  });

  test("follow voice A of a polyrhythm", async () => {
    const { advancePlayback, haptics } = await startWithHaptics({
      mode: "poly",
    });
    await advancePlayback(1500);
    expect(haptics.pulses).toEqual(["strong", "normal", "normal"]);
  });

  test("fire no burst after a stall", async () => {
    const { clickEngine, haptics } = await startWithHaptics();
    act(() => clickEngine.stallEvents(2110));
    expect(haptics.pulses).toEqual(["strong"]);
  });

  test("are off by default", async () => {
    const { advancePlayback, haptics } = await launchApp();
    await pressButton("Play");
    await advancePlayback(1500);
    expect(haptics.pulses).toEqual([]);
  });

  test("are hidden on a device that has none", async () => {
    const services = createServices();
    services.haptics.hasMotor = false;
    await renderApp(services);
    await pressTestId("open-settings");
    expect(screen.getAllByRole("switch")).toHaveLength(4);
    expect(screen.queryByText("Haptics")).toBeNull();
  });
});

test("About shows a library's licence text", async () => {
  await launchApp();
  await pressTestId("open-settings");
  await pressButton(/^Tactwell \d/);
  await pressButton("@gorhom/bottom-sheet");
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
