import { atom } from "jotai";

import { addDriftSample, EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import type { BeatEvent } from "../core/services/ClickEngine";

const COUNT_IN_BAR = 0;

const lastBeatAtoms = {
  a: atom<BeatEvent | null>(null),
  b: atom<BeatEvent | null>(null),
};

/** True while the setup on screen waits for the next bar. */
export const isChangePendingAtom = atom(false);

/** Each voice's current beat, or null unless the setup on screen is sounding. */
export const currentBeatAtoms = {
  a: atom((get) => (get(isChangePendingAtom) ? null : get(lastBeatAtoms.a))),
  b: atom((get) => (get(isChangePendingAtom) ? null : get(lastBeatAtoms.b))),
};

export const isCountingInAtom = atom(
  (get) => get(lastBeatAtoms.a)?.bar === COUNT_IN_BAR,
);

/** Outlives its run, for the summary. */
export const driftRunAtom = atom(EMPTY_DRIFT_RUN);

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
});
