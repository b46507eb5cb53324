import fc from "fast-check";

import { isWakeLockHeldAtom } from "../../src/atoms/deviceAtoms";
import { startTrainerAtom } from "../../src/atoms/modeAtoms";
import { togglePlaybackAtom } from "../../src/atoms/playbackAtoms";
import { keepAwakeEnabledAtom } from "../../src/atoms/settingsAtoms";
import { FakeClickEngine } from "../standIns/FakeClickEngine";
import { removeAppStateListeners, setAppState } from "../support/appState";
import { takeLoggedLines } from "../support/consoleLog";
import { flushPromises, launchStore } from "../support/launchStore";

const SHORT_RAMP = {
  startBpm: 400,
  endBpm: 400,
  step: 1,
  barsPerStep: 1,
  endBehaviour: "stop",
};

const ACTIONS = {
  togglePlayback: ({ store }) => store.set(togglePlaybackAtom),
  toggleSetting: ({ store }) =>
    store.set(keepAwakeEnabledAtom, !store.get(keepAwakeEnabledAtom)),
  stopFromNotification: ({ clickEngine }) => clickEngine.stopFromNotification(),
  interruptPlayback: ({ clickEngine }) => clickEngine.interrupt(),
  failOutput: ({ clickEngine }) => clickEngine.failOutput(),
  failNextStart: ({ clickEngine }) => clickEngine.failNextStart(),
  finishRamp({ store, clickEngine }) {
    store.set(startTrainerAtom, SHORT_RAMP);
    clickEngine.advanceClock(3000);
  },
  enterBackground({ keepAwake }) {
    setAppState("background");
    keepAwake.revokeLock();
  },
  enterForeground: () => setAppState("active"),
};

let app;

async function runActions(...names: (keyof typeof ACTIONS)[]) {
  names.forEach((name) => ACTIONS[name](app));
  await flushPromises();
  // Failed starts are logged.
  takeLoggedLines();
}

beforeEach(async () => {
  app = await launchStore();
});

test.each([
  "togglePlayback",
  "toggleSetting",
  "stopFromNotification",
  "interruptPlayback",
  "failOutput",
  "finishRamp",
] as const)("is released by %s", async (name) => {
  await runActions("togglePlayback");
  await runActions(name);
  expect(app.keepAwake.calls).toEqual([true, false]);
});

test("is never taken by a failed start", async () => {
  await runActions("failNextStart", "togglePlayback");
  expect(app.keepAwake.calls).toEqual([]);
});

test("is not called while the app is idle", async () => {
  await runActions(
    "toggleSetting",
    "toggleSetting",
    "enterBackground",
    "enterForeground",
  );
  expect(app.keepAwake.calls).toEqual([]);
});

test("is taken again after Stop and Play in one tick", async () => {
  await runActions("togglePlayback");
  await runActions("togglePlayback", "togglePlayback");
  expect(app.keepAwake.calls).toEqual([true, false, true]);
});

test("is not taken on return if playback ended and its event was missed", async () => {
  const clickEngine = new FakeClickEngine();
  clickEngine.subscribe = () => () => {};
  app = await launchStore({ clickEngine });
  await runActions("togglePlayback");
  await runActions(
    "enterBackground",
    "stopFromNotification",
    "enterForeground",
  );
  expect(app.keepAwake.calls).toEqual([true, false]);
});

test("in the foreground, is held exactly when the setting is on and the engine plays", async () => {
  const actionsInOneTick = fc.array(
    fc.constantFrom(
      ...Object.keys(ACTIONS),
      "togglePlayback",
      "enterForeground",
    ),
    { minLength: 1, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionsInOneTick, { minLength: 10, maxLength: 30 }),
      async (ticks) => {
        removeAppStateListeners();
        app = await launchStore();
        const history = [];
        for (const names of ticks) {
          await runActions(...names);
          history.push(...names);
          if (
            history.lastIndexOf("enterBackground") >
            history.lastIndexOf("enterForeground")
          )
            continue;

          const { isPlaying } = await app.clickEngine.getStatus();
          const isSettingOn =
            history.filter((name) => name === "toggleSetting").length % 2 === 0;
          expect(app.keepAwake.isHeld).toBe(isSettingOn && isPlaying);
          expect(app.store.get(isWakeLockHeldAtom)).toBe(app.keepAwake.isHeld);
        }
      },
    ),
  );
});
