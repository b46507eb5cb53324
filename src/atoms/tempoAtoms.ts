import { atom } from "jotai";

import { getBpmStep, quantizeBpm } from "../core/tempo/bpm";
import { setStateBpm } from "../core/tempo/stateTempo";
import { addTap, getTappedBpm } from "../core/tempo/tapTempo";
import { BPM_RANGE } from "../models/limits";
import { markTempoSetAtom } from "./currentPresetAtoms";
import { playHapticAtom } from "./deviceAtoms";
import { isStoppedAtom } from "./playbackAtoms";
import { displayedRampProgressAtom } from "./rampAtoms";
import { decimalBpmAtom, engineStateAtom } from "./settingsAtoms";
import { modeAtom } from "./setupAtoms";

/** In Trainer the ramp owns the tempo. */
export const isTempoLockedAtom = atom((get) => get(modeAtom) === "trainer");

/** The tempo on screen: the one that is set, or the one that the ramp has reached. */
export const displayedBpmAtom = atom((get) => {
  const rampBpm = get(isTempoLockedAtom)
    ? get(displayedRampProgressAtom)?.bpm
    : undefined;
  return quantizeBpm(rampBpm ?? get(engineStateAtom).bpm, get(decimalBpmAtom));
});

export const canIncreaseBpmAtom = atom(
  (get) => !get(isTempoLockedAtom) && get(displayedBpmAtom) < BPM_RANGE.max,
);

export const canDecreaseBpmAtom = atom(
  (get) => !get(isTempoLockedAtom) && get(displayedBpmAtom) > BPM_RANGE.min,
);

const setBpmAtom = atom(null, (get, set, bpm: number) => {
  set(engineStateAtom, setStateBpm(get(engineStateAtom), bpm));
  set(markTempoSetAtom);
});

export const shiftBpmAtom = atom(null, (get, set, deltaBpm: number) => {
  if (get(deltaBpm > 0 ? canIncreaseBpmAtom : canDecreaseBpmAtom)) {
    set(setBpmAtom, get(engineStateAtom).bpm + deltaBpm);
  }
});

export const turnWheelAtom = atom(null, (get, set, stepCount: number) => {
  const previousBpm = get(displayedBpmAtom);
  set(shiftBpmAtom, stepCount * getBpmStep(get(decimalBpmAtom)));
  // During playback a tick would be mistaken for a beat.
  if (get(isStoppedAtom) && get(displayedBpmAtom) !== previousBpm) {
    set(playHapticAtom, "notch");
  }
});

/** A fraction turns decimals on. */
export const enterBpmAtom = atom(null, (_get, set, bpm: number) => {
  if (!Number.isInteger(bpm)) {
    set(decimalBpmAtom, true);
  }
  set(setBpmAtom, bpm);
});

const tapTimesAtom = atom<readonly number[]>([]);

export const tapTempoAtom = atom(null, (get, set, timeMs: number) => {
  const previousTapTimes = get(tapTimesAtom);
  const tapTimes = addTap(previousTapTimes, timeMs);
  set(tapTimesAtom, tapTimes);
  const bpm = getTappedBpm(tapTimes);
  if (bpm !== null && tapTimes !== previousTapTimes) {
    set(setBpmAtom, bpm);
  }
});
