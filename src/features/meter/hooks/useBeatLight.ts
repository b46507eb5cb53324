import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { currentBeatAtoms } from "../../../atoms/beatAtoms";
import { meterNumAtom } from "../../../atoms/setupAtoms";
import { useBlink } from "../../../ui/useBlink";

/** One atom per cell, so that a beat re-renders only the two cells that it changes. */
function createCellBeatAtom(beatNumber: number) {
  return atom((get) => {
    const event = get(currentBeatAtoms.a);
    return event?.beat === beatNumber ? event : null;
  });
}

/** Returns whether the cell of `beatNumber` is lit. */
export function useBeatLight(beatNumber: number): boolean {
  const event = useAtomValue(
    useMemo(() => createCellBeatAtom(beatNumber), [beatNumber]),
  );
  return useBlink(event, useAtomValue(meterNumAtom) === 1);
}
