import { atom } from "jotai";

import { activateMode, type Mode } from "../models/EngineState";
import type { Trainer } from "../models/Trainer";
import { isStoppedAtom, startPlaybackAtom } from "./playbackAtoms";
import { engineStateAtom, updateSettingsAtom } from "./settingsAtoms";
import { displayedBpmAtom } from "./tempoAtoms";

/** Carries over the tempo on screen, so leaving Trainer keeps the tempo that it reached. */
export const selectModeAtom = atom(
  null,
  (get, set, mode: Exclude<Mode, "trainer">) => {
    const state = { ...get(engineStateAtom), bpm: get(displayedBpmAtom) };
    set(engineStateAtom, activateMode(state, mode));
  },
);

export const startTrainerAtom = atom(null, (get, set, trainer: Trainer) => {
  const lastState = activateMode(
    { ...get(engineStateAtom), trainer },
    "trainer",
  );
  set(updateSettingsAtom, { lastState }, { isLoad: true });
  if (get(isStoppedAtom)) {
    void set(startPlaybackAtom);
  }
});
