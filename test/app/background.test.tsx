import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "../../src/app/App";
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
        <App services={services} />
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
