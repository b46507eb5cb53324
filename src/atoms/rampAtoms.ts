import { dequal } from "dequal";
import { atom } from "jotai";

import type { BeatEvent, TrainerProgress } from "../core/services/ClickEngine";
import { isInBackgroundAtom } from "./appStateAtoms";

export interface RampProgress extends TrainerProgress {
  bpm: number;
  isFinished: boolean;
}

/** Null before the ramp's first beat. It outlives its run, for Continue. */
export const rampProgressAtom = atom<RampProgress | null>(null);

export const displayedRampProgressAtom = atom((get) =>
  get(isInBackgroundAtom) ? null : get(rampProgressAtom),
);

export const recordRampBeatAtom = atom(
  null,
  (get, set, { trainer, bpm }: BeatEvent) => {
    const progress = trainer && { ...trainer, bpm, isFinished: false };
    if (progress && !dequal(progress, get(rampProgressAtom))) {
      set(rampProgressAtom, progress);
    }
  },
);

export const finishRampAtom = atom(null, (_get, set) =>
  set(
    rampProgressAtom,
    (progress) => progress && { ...progress, isFinished: true },
  ),
);
