import { atom } from "jotai";

import { EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import { setStateBpm } from "../core/tempo/stateTempo";
import { activateMode, type Mode } from "../models/EngineState";
import type { Trainer } from "../models/Trainer";
import { driftRunAtom } from "./driftAtoms";
import { loadSetupAtom } from "./engineRequestAtoms";
import { isStoppedAtom, startPlaybackAtom } from "./playbackAtoms";
import { rampProgressAtom } from "./rampAtoms";
import { engineStateAtom } from "./settingsAtoms";
import { modeAtom } from "./setupAtoms";
import { displayedBpmAtom } from "./tempoAtoms";

/** Carries over the tempo on screen, so leaving Trainer keeps the tempo that it reached. */
export const selectModeAtom = atom(
  null,
  (get, set, mode: Exclude<Mode, "trainer">) => {
    const state = activateMode(get(engineStateAtom), mode);
    set(engineStateAtom, setStateBpm(state, get(displayedBpmAtom)));
  },
);

export const startTrainerAtom = atom(null, (get, set, trainer: Trainer) => {
  const state = activateMode({ ...get(engineStateAtom), trainer }, "trainer");
  set(loadSetupAtom, state);
  if (get(isStoppedAtom)) {
    void set(startPlaybackAtom);
  }
});

/** Starts at the first bar of the step in which the ramp stopped. */
export const continueRampAtom = atom(null, (get, set) => {
  const progress = get(rampProgressAtom);
  void set(startPlaybackAtom, { firstStepIndex: progress?.stepIndex });
  set(rampProgressAtom, progress && { ...progress, barInStep: 1 });
});

/** Only an edit during playback continues the Drift statistics. */
export const handleDriftChangeAtom = atom(null, (get, set) => {
  if (get(isStoppedAtom) || get(modeAtom) !== "drift") {
    set(driftRunAtom, EMPTY_DRIFT_RUN);
  }
});
