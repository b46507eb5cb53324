import { atom } from "jotai";
import * as v from "valibot";

import { EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import type { PlaybackState } from "../core/services/ClickEngine";
import type { EngineState } from "../models/EngineState";
import { AudibleSettingsSchema } from "../models/Settings";
import { driftRunAtom } from "./driftAtoms";
import { rampProgressAtom } from "./rampAtoms";
import { engineStateAtom } from "./settingsAtoms";
import { storedSettings } from "./storageAtoms";

export interface EngineRequest {
  state: PlaybackState;
  loadCount: number;
}

const loadCountAtom = atom(0);

/** What the engine should be playing. */
export const engineRequestAtom = atom((get): EngineRequest => {
  const settings = get(storedSettings.valueAtom);
  return {
    state: {
      ...settings.lastState,
      ...v.parse(AudibleSettingsSchema, settings),
    },
    loadCount: get(loadCountAtom),
  };
});

/** Unlike an edit, a load starts afresh on the next bar, even if the setup is the same. */
export const loadSetupAtom = atom(null, (get, set, state: EngineState) => {
  set(engineStateAtom, state);
  set(loadCountAtom, get(loadCountAtom) + 1);
  set(rampProgressAtom, null);
  set(driftRunAtom, EMPTY_DRIFT_RUN);
});
