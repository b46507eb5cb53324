import { act, fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";

import release from "../fixtures/stored-1.0.0.json";
import {
  captureFields,
  listUnexpectedChanges,
} from "../support/allowedChanges";
import {
  advanceTimers,
  goBack,
  launchApp,
  pressTestId,
} from "../support/appDriver";
import { setAppState } from "../support/appState";

const ACTION_COUNT = 2000;
const TEXTS = [
  "",
  "2",
  "16",
  "20",
  "45,5",
  "127.3",
  "400",
  "401",
  "2+2",
  "3 3",
  "x",
  "Intro",
  "Solo 🎸",
];
const INCLUDE_HIDDEN = { includeHiddenElements: true };

let app;
let engineState;

function observeEngine() {
  for (const method of ["start", "update"]) {
    const callEngine = app.clickEngine[method].bind(app.clickEngine);
    app.clickEngine[method] = (state, options) => {
      engineState = state;
      return callEngine(state, options).catch(console.error);
    };
  }
}

/** Returns the matching views that a user can reach: those of the open sheet, or of the top screen. */
function findReachableViews(matchesView) {
  const container =
    screen.root.findAll((node) => node.type === "Modal").at(-1) ??
    screen.root.findAll((node) => node.props.role === "main").at(-1);
  return container.findAll(
    (node) => typeof node.type === "string" && matchesView(node),
  );
}

function readText(node): string {
  return typeof node === "string" ? node : node.children.map(readText).join("");
}

function captureAppFields() {
  const bpmText = readText(screen.getByTestId("bpm-value", INCLUDE_HIDDEN));
  return captureFields(app.storage, Number(bpmText));
}

/** An action on a control returns the control's name. */
const ACTIONS = {
  pressControl(randomIndex: number) {
    const controls = findReachableViews(
      ({ type, props }) =>
        type === "RCTSwitch" ||
        (props.onClick && props.role && !props.accessibilityState?.disabled),
    );
    const control = controls[randomIndex % controls.length];
    const name = control.props.accessibilityLabel ?? readText(control);
    if (control.type === "RCTSwitch")
      fireEvent(control, "valueChange", !control.props.value);
    else fireEvent.press(control, { timeStamp: app.clickEngine.nowMs });
    return name;
  },
  typeText(randomIndex: number) {
    const fields = findReachableViews(({ type }) => type === "TextInput");
    if (fields.length === 0) return ACTIONS.pressControl(randomIndex);
    fireEvent.changeText(
      fields[randomIndex % fields.length],
      TEXTS[randomIndex % TEXTS.length],
    );
  },
  async leaveScreen(randomIndex: number) {
    const screens = screen.root.findAll(({ type }) => type === "RNSScreen");
    return screens.length > 1 ? goBack() : ACTIONS.pressControl(randomIndex);
  },
  interruptPlayback: () => act(() => app.clickEngine.interrupt()),
  switchApps: () =>
    act(async () => ["background", "active"].forEach(setAppState)),
  async restartApp() {
    app = await app.restartApp();
    observeEngine();
  },
};

const anyAction = fc.record({
  name: fc.oneof(
    { weight: 55, arbitrary: fc.constant("pressControl") },
    { weight: 15, arbitrary: fc.constant("leaveScreen") },
    { weight: 25, arbitrary: fc.constant("typeText") },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        "interruptPlayback",
        "switchApps",
        "restartApp",
      ),
    },
  ),
  randomIndex: fc.nat(),
  durationMs: fc.integer({ min: 120, max: 900 }),
});

async function expectAgreement() {
  const { isPlaying } = await app.clickEngine.getStatus();
  const { lastState, decimalBpm, swingPercent, keepAwake, currentPresetId } =
    app.storage.readJson("settings");
  const currentPreset = app.storage
    .readJson("presets")
    .find(({ id }) => id === currentPresetId);

  expect(
    screen.getByTestId("play-button", INCLUDE_HIDDEN),
  ).toHaveAccessibleName(isPlaying ? "Stop" : "Play");
  expect(screen.getByTestId("preset-name", INCLUDE_HIDDEN)).toHaveTextContent(
    currentPreset?.name ?? "No preset",
  );
  expect(app.keepAwake.isHeld).toBe(isPlaying && keepAwake);
  if (isPlaying)
    expect(engineState).toMatchObject({
      ...lastState,
      decimalBpm,
      swingPercent,
    });
  if (lastState.mode !== "trainer") {
    expect(screen.getByTestId("bpm-value", INCLUDE_HIDDEN)).toHaveTextContent(
      lastState.bpm.toFixed(decimalBpm ? 1 : 0),
    );
  }
}

test("2,000 random actions change only what they name, on screen, in the engine and in storage", async () => {
  app = await launchApp({ presets: release.presets, settings: {} });
  observeEngine();
  for (const { name, randomIndex, durationMs } of fc.sample(anyAction, {
    numRuns: ACTION_COUNT,
    unbiased: true,
  })) {
    const [playButton] = findReachableViews(
      ({ props }) => props.accessibilityLabel === "Play",
    );
    if (playButton) await pressTestId("play-button");
    const before = captureAppFields();
    const controlName = (await ACTIONS[name](randomIndex)) ?? name;
    await advanceTimers();
    // A ramp's progress does not survive a new run or a restart.
    if (
      before.mode === "trainer" &&
      ["Play", "restartApp"].includes(controlName)
    )
      delete before.bpm;
    expect(
      listUnexpectedChanges(controlName, before, captureAppFields()),
    ).toEqual([]);
    await app.advancePlayback(durationMs);
    await advanceTimers(durationMs);
    await expectAgreement();
  }
}, 600_000);
