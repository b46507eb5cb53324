import { atom, useAtomValue } from "jotai";

import {
  isChangePendingAtom,
  isCountingInAtom,
} from "../../../atoms/beatAtoms";
import { engineStateAtom } from "../../../atoms/settingsAtoms";
import { NOTE_VALUE_LABELS } from "../../../core/labels";
import { formatRatio } from "../../../models/Poly";

const QUARTER_NOTE = 4;

const captionAtom = atom((get) => {
  if (get(isChangePendingAtom)) {
    return "Starts next bar";
  }
  if (get(isCountingInAtom)) {
    return "Count-in";
  }
  const { mode, poly, meterDen } = get(engineStateAtom);
  if (mode === "poly" && poly) {
    return `BPM · ${formatRatio(poly)}`;
  }
  const unit = mode === "drift" ? "Target BPM" : "BPM";
  return meterDen === QUARTER_NOTE
    ? unit
    : `${unit} · ${NOTE_VALUE_LABELS[meterDen]}`;
});

export function useTempoCaption(): string {
  return useAtomValue(captionAtom);
}
