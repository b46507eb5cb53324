import { atom, useAtomValue } from "jotai";

import {
  isChangePendingAtom,
  isCountingInAtom,
} from "../../../atoms/beatAtoms";
import { engineStateAtom } from "../../../atoms/settingsAtoms";
import {
  countsQuarters,
  getTempoUnitName,
} from "../../../core/meter/noteNames";
import { formatRatio } from "../../../models/Poly";

const captionAtom = atom((get) => {
  if (get(isChangePendingAtom)) {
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
  const unit = mode === "drift" ? "Target BPM" : "BPM";
  return countsQuarters(state) ? unit : `${unit} · ${getTempoUnitName(state)}`;
});

export function useTempoCaption(): string {
  return useAtomValue(captionAtom);
}
