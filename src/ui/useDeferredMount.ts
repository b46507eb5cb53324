import { useSetAtom } from "jotai";
import { startTransition, useEffect, useState } from "react";

import { runBetweenBeatsAtom } from "../atoms/beatSchedulingAtoms";

/** A dense polyrhythm's lights could otherwise starve the render. */
const MOUNT_TIMEOUT_MS = 300;

/** Starts false, and follows `shouldMount` in an interruptible render between two beats. */
export function useDeferredMount(shouldMount: boolean): boolean {
  const runBetweenBeats = useSetAtom(runBetweenBeatsAtom);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isMounted === shouldMount) {
      return;
    }
    const applyChange = () => setIsMounted(shouldMount);
    const cancelTask = runBetweenBeats(() => startTransition(applyChange));
    const timer = setTimeout(applyChange, MOUNT_TIMEOUT_MS);
    return () => {
      cancelTask();
      clearTimeout(timer);
    };
  }, [runBetweenBeats, shouldMount, isMounted]);

  return isMounted;
}
