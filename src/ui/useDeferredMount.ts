import { useSetAtom } from "jotai";
import { startTransition, useEffect, useState } from "react";

import { runBetweenBeatsAtom } from "../atoms/beatSchedulingAtoms";

/** Starts false, and follows `shouldMount` in an interruptible render between two beats. */
export function useDeferredMount(shouldMount: boolean): boolean {
  const runBetweenBeats = useSetAtom(runBetweenBeatsAtom);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(
    () =>
      runBetweenBeats(() => startTransition(() => setIsMounted(shouldMount))),
    [runBetweenBeats, shouldMount],
  );

  return isMounted;
}
