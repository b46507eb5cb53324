import { atom } from "jotai";

import { addDriftSample, EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import type { BeatEvent } from "../core/services/ClickEngine";
import type { Voice } from "../models/Poly";

const COUNT_IN_BAR = 0;

const lastBeatAtoms = {
  a: atom<BeatEvent | null>(null),
  b: atom<BeatEvent | null>(null),
};

/** True while the setup on screen waits for the next bar. */
export const isChangePendingAtom = atom(false);

/** True while that change is a load, which restarts the Trainer's ramp. */
export const isLoadPendingAtom = atom(false);

/** Android queues every UI update until the app returns, so no beat is rendered meanwhile. */
export const isInBackgroundAtom = atom(false);

function selectCurrentBeat(voice: Voice) {
  return atom((get) =>
    get(isChangePendingAtom) || get(isInBackgroundAtom)
      ? null
      : get(lastBeatAtoms[voice]),
  );
}

/** Each voice's current beat, or null unless the setup on screen is sounding. */
export const currentBeatAtoms = {
  a: selectCurrentBeat("a"),
  b: selectCurrentBeat("b"),
};

/** The latest beat of the ramp on screen. A pending meter does not interrupt a ramp. */
export const rampBeatAtom = atom((get) =>
  get(isLoadPendingAtom) || get(isInBackgroundAtom)
    ? null
    : get(lastBeatAtoms.a),
);

export const isCountingInAtom = atom(
  (get) => get(lastBeatAtoms.a)?.bar === COUNT_IN_BAR,
);

/** Outlives its run, for the summary. */
export const driftRunAtom = atom(EMPTY_DRIFT_RUN);

export const displayedDriftRunAtom = atom((get) =>
  get(isInBackgroundAtom) ? EMPTY_DRIFT_RUN : get(driftRunAtom),
);

export const recordBeatAtom = atom(null, (get, set, beat: BeatEvent) => {
  set(lastBeatAtoms[beat.voice], beat);
  const { tMs, bpm, driftTargetBpm } = beat;
  set(
    driftRunAtom,
    driftTargetBpm === null
      ? EMPTY_DRIFT_RUN
      : addDriftSample(get(driftRunAtom), { t: tMs, bpm }, driftTargetBpm),
  );
});

export const clearBeatsAtom = atom(null, (_get, set) => {
  set(lastBeatAtoms.a, null);
  set(lastBeatAtoms.b, null);
  set(isChangePendingAtom, false);
  set(isLoadPendingAtom, false);
});
