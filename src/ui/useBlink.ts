import { useEffect, useState } from "react";

import type { BeatEvent } from "../core/services/ClickEngine";
import { MS_PER_MINUTE } from "../core/tempo/bpm";

/**
 * Returns whether the light of `event` is on. An only light has no next position to
 * move to, so it goes out after half a beat.
 */
export function useBlink(
  event: BeatEvent | null,
  isOnlyLight: boolean,
): boolean {
  const [expiredEvent, setExpiredEvent] = useState<BeatEvent | null>(null);

  useEffect(() => {
    if (event && isOnlyLight) {
      const timer = setTimeout(
        () => setExpiredEvent(event),
        MS_PER_MINUTE / event.bpm / 2,
      );
      return () => clearTimeout(timer);
    }
  }, [event, isOnlyLight]);

  return event !== null && event !== expiredEvent;
}
