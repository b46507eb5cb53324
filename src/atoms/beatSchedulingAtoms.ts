import { atom, type Getter } from "jotai";

import { getUptimeMs } from "../core/getUptimeMs";
import type { BeatEvent } from "../core/services/ClickEngine";
import { MS_PER_MINUTE } from "../core/tempo/bpm";
import { isPlayingAtom } from "./playbackAtoms";
import { hapticsEnabledAtom } from "./settingsAtoms";

/** About how long a render blocks JavaScript on a mid-range phone. */
const RENDER_DURATIONS_MS = { small: 30, large: 75 };
/** A late haptic pulse is dropped, whereas a late light still shows. */
const HAPTICS_SAFETY_FACTOR = 2;
const EVENT_POLL_INTERVAL_MS = 4;

/** "small" mounts a list row or closes a sheet, and "large" is any other stage of a screen or sheet. */
export type RenderSize = keyof typeof RENDER_DURATIONS_MS;

/** A state change that mounts or unmounts views. */
export interface RenderTask {
  size: RenderSize;
  run: () => void;
}

const nextBeatUptimeAtom = atom(-Infinity);

export const predictNextBeatAtom = atom(
  null,
  (_get, set, { ageMs, bpm }: BeatEvent) =>
    set(nextBeatUptimeAtom, getUptimeMs() - ageMs + MS_PER_MINUTE / bpm),
);

function getTimeToBeatMs(get: Getter): number {
  return get(nextBeatUptimeAtom) - getUptimeMs();
}

export function wouldDelayBeat(get: Getter, size: RenderSize): boolean {
  const durationMs =
    RENDER_DURATIONS_MS[size] *
    (get(hapticsEnabledAtom) ? HAPTICS_SAFETY_FACTOR : 1);
  // Just after the beat's time, its event may still be queued behind this call.
  return get(isPlayingAtom) && Math.abs(getTimeToBeatMs(get)) < durationMs;
}

/** Runs the task at once, or after the next beat's event if it would delay that event. */
export const runBetweenBeatsAtom = atom(
  null,
  (get, _set, { size, run }: RenderTask) => {
    const beatUptimeMs = get(nextBeatUptimeAtom);
    // On a busy thread, a timer can fire ahead of an event that was due before it.
    function runOrWait() {
      const hasEventArrived = get(nextBeatUptimeAtom) !== beatUptimeMs;
      if (hasEventArrived || !wouldDelayBeat(get, size)) {
        run();
      } else {
        setTimeout(
          runOrWait,
          Math.max(EVENT_POLL_INTERVAL_MS, getTimeToBeatMs(get)),
        );
      }
    }
    runOrWait();
  },
);
