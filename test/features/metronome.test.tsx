import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import {
  advanceTimers,
  endTouch,
  getBeatLabels,
  getBpmValue,
  getLitBeatNumber,
  launchApp,
  pressButton,
  pressTestId,
  renderApp,
  selectOption,
  touchDown,
  touchUp,
} from "../support/appDriver";
import { takeLoggedLines } from "../support/consoleLog";
import { createServices } from "../support/createServices";

const getPlayButton = () => screen.getByTestId("play-button");

test("lights each beat in turn", async () => {
  const { advancePlayback } = await launchApp();
  await pressButton("Play");
  const litBeatNumbers = [];
  for (let beatCount = 0; beatCount < 5; beatCount++) {
    await advancePlayback(500);
    litBeatNumbers.push(getLitBeatNumber());
  }
  expect(litBeatNumbers).toEqual([1, 2, 3, 4, 1]);
});

test("a beat re-renders only the two cells that it changes", async () => {
  const { advancePlayback } = await launchApp();
  await pressButton("Play");
  await advancePlayback(500);
  const views = screen.root.findAll((node) => typeof node.type === "string");
  const previousProps = views.map((view) => view.props);

  await advancePlayback(500);

  const renderedViews = views.filter(
    (view, index) => view.props !== previousProps[index],
  );
  const expectedViews = screen
    .getAllByTestId(/^beat-cell-[12]$/)
    .flatMap((cell) => cell.findAll((node) => views.includes(node)));
  expect(renderedViews.map((view) => views.indexOf(view))).toEqual(
    expectedViews.map((view) => views.indexOf(view)),
  );
});

test("the only beat of a one-beat bar blinks", async () => {
  const { advancePlayback } = await launchApp({
    settings: { lastState: { meterNum: 1 } },
  });
  await pressButton("Play");
  await advancePlayback(100);
  await advanceTimers(250);
  expect(getLitBeatNumber()).toBe(0);
  await advancePlayback(500);
  expect(getLitBeatNumber()).toBe(1);
});

test("Stop silences the click and clears the light", async () => {
  const { advancePlayback, clickEngine } = await launchApp();
  await pressButton("Play");
  await advancePlayback(500);
  await pressButton("Stop");
  await advancePlayback(2000);
  expect(clickEngine.getOnsetTimesMs()).toHaveLength(1);
  expect(getLitBeatNumber()).toBe(0);
});

test("a cell cycles normal, strong, silent, normal", async () => {
  await launchApp();
  const labels = [];
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await pressTestId("beat-cell-2");
    labels.push(getBeatLabels()[1]);
  }
  expect(labels).toEqual([
    "Beat 2, strong",
    "Beat 2, silent",
    "Beat 2, normal",
  ]);
});

test("a subdivision chosen during playback starts on the next beat", async () => {
  const { advancePlayback, getClickIntervalsMs } = await launchApp();
  await pressButton("Play");
  await advancePlayback(200);
  await pressButton("Subdivision, Quarter");
  await selectOption(/^Eighth/);
  await advancePlayback(1000);
  expect(getClickIntervalsMs()).toEqual([500, 250, 250]);
});

test("the setup survives a restart", async () => {
  const { restartApp } = await launchApp();
  await pressButton("Sound, Click");
  await selectOption(/^Rim/);
  await restartApp();
  expect(screen.getByRole("button", { name: "Sound, Rim" })).toBeOnTheScreen();
});

test("playback does not survive a restart", async () => {
  const { restartApp } = await launchApp();
  await pressButton("Play");
  await restartApp();
  expect(getPlayButton()).toHaveAccessibleName("Play");
});

test.each([200, 201])(
  "%i quick presses of Play leave screen and engine in agreement",
  async (pressCount) => {
    const { clickEngine, advancePlayback } = await launchApp();
    for (let index = 0; index < pressCount; index++) {
      fireEvent.press(getPlayButton(), { timeStamp: index });
      if (index % 7 === 0) await advancePlayback(3);
    }
    await advancePlayback(100);
    const isPlaying = pressCount % 2 === 1;
    expect(await clickEngine.getStatus()).toEqual({ isPlaying });
    expect(getPlayButton()).toHaveAccessibleName(isPlaying ? "Stop" : "Play");
  },
);

describe("a failed start", () => {
  async function failStart() {
    const app = await launchApp();
    app.clickEngine.failNextStart();
    await pressButton("Play");
    takeLoggedLines();
    return app;
  }

  test("returns to stopped with an error", async () => {
    await failStart();
    expect(getPlayButton()).toHaveAccessibleName("Play");
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t start/);
  });

  test("is retried by the next Play", async () => {
    const { advancePlayback } = await failStart();
    await pressButton("Play");
    await advancePlayback(500);
    expect(getLitBeatNumber()).toBe(1);
    expect(screen.queryByTestId("notice")).toBeNull();
  });
});

test("an interruption stops playback, and nothing resumes it", async () => {
  const { clickEngine, advancePlayback } = await launchApp();
  await pressButton("Play");
  await advancePlayback(500);
  act(() => clickEngine.interrupt());
  await advancePlayback(5000);
  expect(getPlayButton()).toHaveAccessibleName("Play");
  expect(clickEngine.getOnsetTimesMs()).toHaveLength(1);
});

test("a recreated view shows the playback that continued without it", async () => {
  const { store } = await launchApp();
  await pressButton("Play");
  screen.unmount();
  render(<App store={store} />);
  await advanceTimers();
  expect(getPlayButton()).toHaveAccessibleName("Stop");
  expect(screen.getByText("Screen stays on")).toBeOnTheScreen();
});

test("shows no default values while storage loads", async () => {
  const services = createServices({ settings: { lastState: { bpm: 90 } } });
  services.storage.delaysMs = [300, 300];
  await renderApp(services);
  expect(screen.queryByTestId("bpm-value")).toBeNull();
  await advanceTimers(300);
  expect(getBpmValue()).toHaveTextContent("90");
});

describe("a refused wake lock", () => {
  beforeEach(async () => {
    const { keepAwake, advancePlayback } = await launchApp();
    keepAwake.isRefusing = true;
    await pressButton("Play");
    await advancePlayback(500);
  });

  test("is not reported as held", () => {
    expect(screen.queryByText("Screen stays on")).toBeNull();
  });

  test("does not stop playback", () => {
    expect(getLitBeatNumber()).toBe(1);
  });
});

describe("a touch on Play", () => {
  test("starts when the finger lands", async () => {
    const { clickEngine, advancePlayback } = await launchApp();
    touchDown("play-button");
    await advancePlayback(200);
    expect(clickEngine.getOnsetTimesMs()).toHaveLength(1);
  });

  test("does not stop when that finger lifts", async () => {
    await launchApp();
    touchDown("play-button");
    await touchUp("play-button");
    expect(getPlayButton()).toHaveAccessibleName("Stop");
  });

  test("does not stop when a second finger joins it", async () => {
    await launchApp();
    touchDown("play-button");
    touchDown("play-button", 0, { fingerCount: 2 });
    await touchUp("play-button");
    expect(getPlayButton()).toHaveAccessibleName("Stop");
  });

  test("is undone if the system cancels it", async () => {
    const { clickEngine } = await launchApp();
    touchDown("play-button");
    await advanceTimers();
    fireEvent(getPlayButton(), "touchCancel");
    expect(await clickEngine.getStatus()).toEqual({ isPlaying: false });
  });
});

test("a touch on Stop acts when the finger lifts", async () => {
  await launchApp();
  await pressButton("Play");
  touchDown("play-button");
  expect(getPlayButton()).toHaveAccessibleName("Stop");
  await touchUp("play-button");
  expect(getPlayButton()).toHaveAccessibleName("Play");
});

test("Stop acts beside a resting finger, after the touch on Play slid off", async () => {
  await launchApp();
  touchDown("play-button");
  endTouch("play-button");
  await advanceTimers();
  touchDown("play-button", 0, { fingerCount: 2 });
  await touchUp("play-button");
  expect(getPlayButton()).toHaveAccessibleName("Play");
});

test.each(["beat-cell-2", "play-button"])(
  "the hint about accents goes after %s",
  async (testId) => {
    await launchApp();
    expect(screen.getByText(/^Tap a beat/)).toBeOnTheScreen();
    await pressTestId(testId);
    expect(screen.queryByText(/^Tap a beat/)).toBeNull();
  },
);
