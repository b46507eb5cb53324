import { atom, useAtomValue } from "jotai";
import { useEffect, useMemo, useState } from "react";

import { currentBeatAtoms } from "../../../atoms/beatAtoms";
import { meterNumAtom } from "../../../atoms/setupAtoms";
import type { BeatEvent } from "../../../core/services/ClickEngine";
import { MS_PER_MINUTE } from "../../../core/tempo/bpm";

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
  const isOnlyBeat = useAtomValue(meterNumAtom) === 1;
  const [expiredEvent, setExpiredEvent] = useState<BeatEvent | null>(null);

  // With one beat per bar the light has no next cell to move to, so it blinks.
  useEffect(() => {
    if (event && isOnlyBeat) {
      const timer = setTimeout(
        () => setExpiredEvent(event),
        MS_PER_MINUTE / event.bpm / 2,
      );
      return () => clearTimeout(timer);
    }
  }, [event, isOnlyBeat]);

  return event !== null && event !== expiredEvent;
}
