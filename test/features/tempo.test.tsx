import { act, fireEvent, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import {
  advanceTimers,
  getBpmValue,
  launchApp,
  pressButton,
  pressTestId,
  touchDown,
  touchUp,
} from "../support/appDriver";
import { setAppState } from "../support/appState";

function launchAtTempo(bpm: number, settings = {}) {
  return launchApp({
    settings: { decimalBpm: true, lastState: { bpm }, ...settings },
  });
}

describe("step buttons", () => {
  async function holdButton(testId: string) {
    fireEvent(screen.getByTestId(testId), "pressIn", {
      nativeEvent: { pageX: 0, pageY: 0 },
    });
    await advanceTimers(400);
  }

  test("ten steps of 0.1 from 120 give 121.0", async () => {
    await launchAtTempo(120);
    for (let stepCount = 0; stepCount < 10; stepCount++)
      await pressTestId("bpm-up");
    expect(getBpmValue()).toHaveTextContent("121.0");
  });

  test("a whole step keeps the tenths", async () => {
    await launchAtTempo(127.3);
    await pressButton("Slower by 1");
    expect(getBpmValue()).toHaveTextContent("126.3");
  });

  test("only whole steps exist while decimals are off", async () => {
    await launchApp();
    expect(
      screen.getAllByRole("button", { name: /^(Faster|Slower)/ }),
    ).toHaveLength(2);
  });

  test("holding repeats ever faster", async () => {
    const { storage } = await launchApp();
    const getStoredBpm = () => storage.readJson("settings").lastState.bpm;
    await holdButton("bpm-up");
    await advanceTimers(1000);
    const firstSecondBpm = getStoredBpm();
    await advanceTimers(1000);
    expect(firstSecondBpm).toBeGreaterThan(124);
    expect(getStoredBpm() - firstSecondBpm).toBeGreaterThan(
      2 * (firstSecondBpm - 120),
    );
  });

  test("holding ends at a limit", async () => {
    await launchAtTempo(399.8);
    await holdButton("bpm-up");
    await advanceTimers(1000);
    await pressTestId("bpm-down");
    await advanceTimers(1000);
    expect(getBpmValue()).toHaveTextContent("399.9");
  });

  test.each([
    ["on release", () => fireEvent(screen.getByTestId("bpm-up"), "pressOut")],
    ["when another screen opens", () => pressTestId("open-settings")],
    [
      "when the app leaves the foreground",
      () => act(() => setAppState("background")),
    ],
  ])("holding ends %s", async (_name, endHold) => {
    const { storage } = await launchApp();
    await holdButton("bpm-up");
    await endHold();
    await advanceTimers(2000);
    expect(storage.readJson("settings").lastState.bpm).toBe(121);
  });
});

describe("wheel", () => {
  /** The wheel has its minimum size, because tests run no layout. */
  const WHEEL_RADIUS = 75;

  function getNotchPoint(notchIndex: number) {
    const radians = (2 * Math.PI * notchIndex) / 40;
    return {
      x: WHEEL_RADIUS * (1 + Math.cos(radians)),
      y: WHEEL_RADIUS * (1 + Math.sin(radians)),
    };
  }

  async function dragThroughNotches(notchIndexes: number[]) {
    const gesture = createGestureController("bpm-wheel-gesture");
    gesture.begin(getNotchPoint(0));
    gesture.activate(getNotchPoint(0));
    notchIndexes.forEach((notchIndex) =>
      gesture.update(getNotchPoint(notchIndex)),
    );
    gesture.end();
    await advanceTimers(20);
  }

  test("responds at once when reversed after passing a limit", async () => {
    await launchAtTempo(399.9);
    await dragThroughNotches([5, 10, 9]);
    expect(getBpmValue()).toHaveTextContent("399.9");
  });

  test("ticks on each notch while stopped", async () => {
    const { haptics } = await launchAtTempo(120, { haptics: true });
    await dragThroughNotches([1, 2]);
    expect(haptics.pulses).toEqual(["notch", "notch"]);
  });

  test("does not tick during playback", async () => {
    const { haptics } = await launchAtTempo(120, { haptics: true });
    await pressButton("Play");
    await dragThroughNotches([1, 2]);
    expect(getBpmValue()).toHaveTextContent("120.2");
    expect(haptics.pulses).toEqual([]);
  });

  test.each([
    ["increment", "127.4 BPM"],
    ["decrement", "127.2 BPM"],
    ["incrementCoarse", "128.3 BPM"],
    ["decrementCoarse", "126.3 BPM"],
  ])("the screen reader action %s speaks %s", async (actionName, text) => {
    await launchAtTempo(127.3);
    const slider = screen.getByRole("slider", { name: "Tempo" });
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
    await advanceTimers();
    expect(slider).toHaveAccessibilityValue({ text });
  });
});

describe("keypad", () => {
  async function typeTempo(text: string) {
    await pressButton(/type a tempo/);
    for (const key of text)
      fireEvent.press(
        screen.getByLabelText(key === "." ? "Decimal point" : key),
      );
  }

  test("sets the typed tempo", async () => {
    await launchAtTempo(120);
    await typeTempo("92.55");
    await pressButton("Backspace");
    await pressButton("Set tempo");
    expect(getBpmValue()).toHaveTextContent("92.5");
  });

  test("turns decimals on for a fraction", async () => {
    await launchApp();
    await typeTempo("127.3");
    await pressButton("Set 127.3 and turn on decimals");
    expect(getBpmValue()).toHaveTextContent("127.3");
  });

  test("refuses more digits than fit", async () => {
    await launchApp();
    await typeTempo("1234567890");
    expect(screen.getByLabelText("Tempo in BPM")).toHaveDisplayValue("1234567");
    expect(screen.getByRole("alert")).toHaveTextContent(/too long/);
  });

  test("rejects a tempo out of range and keeps the text", async () => {
    const { storage } = await launchApp();
    await typeTempo("401");
    await pressButton("Set tempo");
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Must be from 20 to 400",
    );
    expect(screen.getByLabelText("Tempo in BPM")).toHaveDisplayValue("401");
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("tap tempo", () => {
  async function fireTaps(timesMs: number[]) {
    timesMs.forEach((timeMs) => touchDown("tap-button", timeMs));
    await advanceTimers();
  }

  test("resolves to tenths", async () => {
    await launchAtTempo(120);
    await fireTaps([1000, 1471.3, 1942.6]);
    expect(getBpmValue()).toHaveTextContent("127.3");
  });

  test("times the press and ignores the release", async () => {
    await launchApp();
    await fireTaps([1000]);
    await touchUp("tap-button", 1300);
    await fireTaps([2000]);
    expect(getBpmValue()).toHaveTextContent("60");
  });

  test("works with a screen reader's activation", async () => {
    await launchApp();
    await pressTestId("tap-button");
    await advanceTimers(750);
    await pressTestId("tap-button");
    expect(getBpmValue()).toHaveTextContent("80");
  });

  test("times a tap by its touch, however late it is delivered", async () => {
    await launchApp();
    touchDown("tap-button", 1000);
    touchDown("tap-button", 1400, { delayMs: 90 });
    await advanceTimers();
    expect(getBpmValue()).toHaveTextContent("150");
  });

  test("is limited to 400 BPM", async () => {
    await launchApp();
    await fireTaps([1000, 1110]);
    expect(getBpmValue()).toHaveTextContent("400");
  });
});
