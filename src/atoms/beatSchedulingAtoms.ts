import { atom } from "jotai";

import { getUptimeMs } from "../core/getUptimeMs";
import type { BeatEvent } from "../core/services/ClickEngine";
import { MS_PER_MINUTE } from "../core/tempo/bpm";

/** About how long mounting a screen blocks JavaScript on a slow phone. */
const MOUNT_DURATION_MS = 100;

const nextBeatUptimeAtom = atom(-Infinity);

export const predictNextBeatAtom = atom(
  null,
  (_get, set, { ageMs, bpm }: BeatEvent) =>
    set(nextBeatUptimeAtom, getUptimeMs() - ageMs + MS_PER_MINUTE / bpm),
);

/**
 * Runs a task that mounts many views: at once, or after an imminent beat's light and
 * haptic pulse. Returns the function that cancels it.
 */
export const runBetweenBeatsAtom = atom(null, (get, _set, task: () => void) => {
  const delayMs = get(nextBeatUptimeAtom) - getUptimeMs();
  if (delayMs > 0 && delayMs < MOUNT_DURATION_MS) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  }
  task();
  return () => {};
});
