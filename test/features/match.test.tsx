import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTimers,
  getBpmValue,
  launchApp,
  pressButton,
  pressTestId,
  touchDown,
} from "../support/appDriver";

const BEAT_MS = 60_000 / 127.3;
const FIRST_BEAT_MS = 1000;

/** Taps beats 1 to 10 of a recording, and stops the clock just after the last. */
async function tapAlong(settings = {}) {
  const app = await launchApp({ settings });
  await pressButton(/type a tempo/);
  await pressTestId("match-tab");
  for (let index = 0; index < 10; index++) {
    touchDown("match-pad", FIRST_BEAT_MS + index * BEAT_MS);
  }
  await app.advancePlayback(FIRST_BEAT_MS + 9.2 * BEAT_MS);
  return app;
}

async function playInTime({ clickEngine }) {
  fireEvent.press(screen.getByTestId("match-play"), {
    timeStamp: clickEngine.nowMs,
  });
  await advanceTimers();
}

test("shows the tempo with its margin", async () => {
  await tapAlong();
  expect(screen.getByTestId("match-value")).toHaveTextContent("127.3");
  expect(screen.getByText("Within 0.1 BPM · 10 taps")).toBeOnTheScreen();
});

test("tapping alone changes nothing", async () => {
  await tapAlong();
  await pressButton("Close");
  expect(getBpmValue()).toHaveTextContent("120");
});

test("Set tempo turns decimals on for a fraction", async () => {
  await tapAlong();
  await pressButton("Set tempo");
  expect(getBpmValue()).toHaveTextContent("127.3");
});

test("Play in time comes in on the next beat, with no count-in", async () => {
  const app = await tapAlong({ countIn: true });
  await playInTime(app);
  await app.advancePlayback(BEAT_MS);
  expect(app.clickEngine.events).toMatchObject([
    { bar: 3, beat: 3, tMs: expect.closeTo(FIRST_BEAT_MS + 10 * BEAT_MS) },
  ]);
});

test.each([
  ["match-earlier", 461],
  ["match-later", 481],
])("%s changes one interval to %i ms", async (testId, intervalMs) => {
  const app = await tapAlong();
  await playInTime(app);
  await app.advancePlayback(BEAT_MS);
  await pressTestId(testId);
  await app.advancePlayback(3 * BEAT_MS);
  expect(app.getClickIntervalsMs()).toEqual([intervalMs, 471, 471]);
});

test("the sheet reopens at Earlier and Later while playing in time", async () => {
  await playInTime(await tapAlong());
  await pressButton("Done");
  await pressButton(/type a tempo/);
  expect(screen.getByTestId("match-earlier")).toBeEnabled();
});

test("matching again during playback never releases the wake lock", async () => {
  const app = await tapAlong();
  await playInTime(app);
  touchDown("match-pad", 5400);
  touchDown("match-pad", 6000);
  await app.advancePlayback(1000);
  await playInTime(app);
  expect(screen.getByTestId("match-value")).toHaveTextContent("100.0");
  expect(app.keepAwake.calls).toEqual([true]);
});

test("only Standard offers the tab", async () => {
  await launchApp({ settings: { lastState: { mode: "drift" } } });
  await pressButton(/type a tempo/);
  expect(screen.queryByTestId("match-tab")).toBeNull();
});
