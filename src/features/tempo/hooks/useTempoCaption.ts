import { atom, useAtomValue } from "jotai";

import {
  isCountingInAtom,
  pendingChangeAtom,
  remainingBeatCountAtom,
} from "../../../atoms/beatAtoms";
import { isStoppedAtom } from "../../../atoms/playbackAtoms";
import { rampProgressAtom } from "../../../atoms/rampAtoms";
import { engineStateAtom } from "../../../atoms/settingsAtoms";
import { formatCount } from "../../../core/labels";
import {
  countsQuarters,
  getTempoUnitName,
} from "../../../core/meter/noteNames";
import { formatRatio } from "../../../models/Poly";

const captionAtom = atom((get) => {
  if (get(pendingChangeAtom)) {
    return "Starts next bar";
  }
  if (get(isCountingInAtom)) {
    return "Count-in";
  }
  const state = get(engineStateAtom);
  const { mode, poly } = state;
  if (mode === "poly" && poly) {
    return `BPM · ${formatRatio(poly)}`;
  }
  const hasRampEnded =
    mode === "trainer" && get(isStoppedAtom) && get(rampProgressAtom) !== null;
  const plainUnit = hasRampEnded ? "BPM reached" : "BPM";
  const unit = mode === "drift" ? "Target BPM" : plainUnit;
  return countsQuarters(state) ? unit : `${unit} · ${getTempoUnitName(state)}`;
});

/** The cells stay dark while a change is pending, so this shows the bar's progress. */
const countdownAtom = atom((get) => {
  const beatCount = get(pendingChangeAtom) && get(remainingBeatCountAtom);
  return beatCount ? `${formatCount(beatCount, "beat")} left` : null;
});

/** Returns the lines of text under the tempo. */
export function useTempoCaption(): string[] {
  const caption = useAtomValue(captionAtom);
  const countdown = useAtomValue(countdownAtom);
  return countdown ? [caption, countdown] : [caption];
}
