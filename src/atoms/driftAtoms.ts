import { atom } from "jotai";

import { addDriftSample, EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import type { BeatEvent } from "../core/services/ClickEngine";
import { isInBackgroundAtom } from "./appStateAtoms";

/** Outlives its run, for the summary. */
export const driftRunAtom = atom(EMPTY_DRIFT_RUN);

export const displayedDriftRunAtom = atom((get) =>
  get(isInBackgroundAtom) ? EMPTY_DRIFT_RUN : get(driftRunAtom),
);

export const recordDriftBeatAtom = atom(
  null,
  (get, set, { tMs, bpm, driftTargetBpm }: BeatEvent) => {
    if (driftTargetBpm !== null) {
      set(
        driftRunAtom,
        addDriftSample(get(driftRunAtom), { t: tMs, bpm }, driftTargetBpm),
      );
    }
  },
);
