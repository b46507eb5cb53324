import { atom } from "jotai";

import { getBpmStep, quantizeBpm } from "../core/tempo/bpm";
import { setStateBpm } from "../core/tempo/stateTempo";
import { addTap, getTappedBpm } from "../core/tempo/tapTempo";
import { BPM_RANGE } from "../models/limits";
import { rampBeatAtom } from "./beatAtoms";
import { pulseAtom } from "./deviceAtoms";
import { isStoppedAtom } from "./playbackAtoms";
import {
  decimalBpmAtom,
  engineStateAtom,
  updateSettingsAtom,
} from "./settingsAtoms";
import { modeAtom } from "./setupAtoms";

/** In Trainer the ramp owns the tempo. */
export const isTempoLockedAtom = atom((get) => get(modeAtom) === "trainer");

/** The tempo on screen: the one that is set, or the one that the ramp has reached. */
export const displayedBpmAtom = atom((get) => {
  const rampBpm = get(isTempoLockedAtom) ? get(rampBeatAtom)?.bpm : undefined;
  return quantizeBpm(rampBpm ?? get(engineStateAtom).bpm, get(decimalBpmAtom));
});

export const canIncreaseBpmAtom = atom(
  (get) => !get(isTempoLockedAtom) && get(displayedBpmAtom) < BPM_RANGE.max,
);

export const canDecreaseBpmAtom = atom(
  (get) => !get(isTempoLockedAtom) && get(displayedBpmAtom) > BPM_RANGE.min,
);

const setBpmAtom = atom(null, (get, set, bpm: number) =>
  set(engineStateAtom, setStateBpm(get(engineStateAtom), bpm)),
);

export const shiftBpmAtom = atom(null, (get, set, deltaBpm: number) =>
  set(setBpmAtom, get(engineStateAtom).bpm + deltaBpm),
);

export const turnWheelAtom = atom(null, (get, set, stepCount: number) => {
  const previousBpm = get(displayedBpmAtom);
  set(shiftBpmAtom, stepCount * getBpmStep(get(decimalBpmAtom)));
  // During playback a tick would be mistaken for a beat.
  if (get(isStoppedAtom) && get(displayedBpmAtom) !== previousBpm) {
    set(pulseAtom, "notch");
  }
});

/** A typed fraction turns decimals on. */
export const enterBpmAtom = atom(null, (get, set, bpm: number) =>
  set(updateSettingsAtom, {
    decimalBpm: get(decimalBpmAtom) || !Number.isInteger(bpm),
    lastState: setStateBpm(get(engineStateAtom), bpm),
  }),
);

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
