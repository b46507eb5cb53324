import { atom } from "jotai";

import type { EngineEvent } from "../core/services/ClickEngine";
import type { HapticKind } from "../core/services/Haptics";
import { isPlayingAtom } from "./playbackAtoms";
import { servicesAtom } from "./servicesAtom";
import { hapticsEnabledAtom, keepAwakeEnabledAtom } from "./settingsAtoms";

export const shouldKeepAwakeAtom = atom(
  (get) => get(keepAwakeEnabledAtom) && get(isPlayingAtom),
);

/** What the platform reports, which differs from `shouldKeepAwakeAtom` after a refusal. */
export const isWakeLockHeldAtom = atom(false);

export const hasHapticsAtom = atom((get) =>
  get(servicesAtom).haptics.isSupported(),
);

export const playHapticAtom = atom(null, (get, _set, kind: HapticKind) => {
  if (get(hapticsEnabledAtom) && get(hasHapticsAtom)) {
    get(servicesAtom).haptics.pulse(kind);
  }
});

/** Under half of the shortest beat, so the events queued during a stall pulse once at most. */
const MAX_HAPTIC_AGE_MS = 60;

export const playBeatHapticAtom = atom(
  null,
  (_get, set, event: EngineEvent) => {
    if (
      event.type === "beat" &&
      event.startsBeat &&
      event.ageMs <= MAX_HAPTIC_AGE_MS
    ) {
      set(playHapticAtom, event.accent);
    }
  },
);
