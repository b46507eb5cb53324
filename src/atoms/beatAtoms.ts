import { atom } from "jotai";

import type { BeatEvent, PendingChange } from "../core/services/ClickEngine";
import type { Voice } from "../models/Poly";
import { isInBackgroundAtom } from "./appStateAtoms";

const COUNT_IN_BAR = 0;

export const lastBeatAtoms = {
  a: atom<BeatEvent | null>(null),
  b: atom<BeatEvent | null>(null),
};

/** What the engine reports as waiting for the next bar. */
export const pendingChangeAtom = atom<PendingChange | null>(null);

function selectCurrentBeat(voice: Voice) {
  return atom((get) =>
    get(pendingChangeAtom) || get(isInBackgroundAtom)
      ? null
      : get(lastBeatAtoms[voice]),
  );
}

/** Each voice's current beat, or null unless the setup on screen is sounding. */
export const currentBeatAtoms = {
  a: selectCurrentBeat("a"),
  b: selectCurrentBeat("b"),
};

export const remainingBeatCountAtom = atom((get) =>
  get(isInBackgroundAtom)
    ? undefined
    : get(lastBeatAtoms.a)?.remainingBeatCount,
);

export const isCountingInAtom = atom(
  (get) => get(lastBeatAtoms.a)?.bar === COUNT_IN_BAR,
);

export const clearBeatsAtom = atom(null, (_get, set) => {
  set(lastBeatAtoms.a, null);
  set(lastBeatAtoms.b, null);
  set(pendingChangeAtom, null);
});
