import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "../../src/app/App";
import { createAppStore } from "../../src/app/createAppStore";
import { MODES } from "../../src/models/EngineState";
import {
  advanceTimers,
  getLitBeatNumber,
  launchApp,
  pressButton,
} from "../support/appDriver";
import { setAppState } from "../support/appState";
import { createServices } from "../support/createServices";

test.each(MODES)(
  "%s mode renders nothing while it plays in the background",
  async (mode) => {
    const services = createServices({ settings: { lastState: { mode } } });
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App store={createAppStore(services)} />
      </Profiler>,
    );
    await advanceTimers();
    await pressButton("Play");
    act(() => setAppState("background"));
    onRender.mockClear();

    act(() => services.clickEngine.advanceClock(5000));
    expect(onRender).not.toHaveBeenCalled();
  },
);

test("the current beat is lit on return", async () => {
  const { advancePlayback } = await launchApp();
  await pressButton("Play");
  act(() => setAppState("background"));
  await advancePlayback(1500);
  await act(async () => setAppState("active"));
  expect(getLitBeatNumber()).toBe(3);
});

test("the Drift summary includes beats played in the background", async () => {
  const { advancePlayback, clickEngine } = await launchApp({
    settings: { lastState: { mode: "drift" } },
  });
  await pressButton("Play");
  act(() => setAppState("background"));
  await advancePlayback(5000);
  act(() => clickEngine.stopFromNotification());
  await act(async () => setAppState("active"));
  expect(screen.getByTestId("drift-summary")).toBeOnTheScreen();
});

describe("while the platform has destroyed the view", () => {
  async function playDrift({ isMounted }: { isMounted: boolean }) {
    const app = await launchApp({
      settings: { haptics: true, lastState: { mode: "drift" } },
    });
    await pressButton("Play");
    if (!isMounted) screen.unmount();
    await app.advancePlayback(60_000);
    if (!isMounted) render(<App store={app.store} />);
    await app.advancePlayback(1000);
    await pressButton("Stop");
    const summary = screen
      .getAllByText(/BPM · /)
      .map(({ props }) => props.children.join(""));
    screen.unmount();
    return { summary, hapticCount: app.haptics.pulses.length };
  }

  test("the Drift summary counts every beat", async () => {
    const { summary } = await playDrift({ isMounted: true });
    expect(await playDrift({ isMounted: false })).toMatchObject({ summary });
  });

  test("haptics continue", async () => {
    const { hapticCount } = await playDrift({ isMounted: false });
    expect(hapticCount).toBeGreaterThan(118);
  });
});
