import { atom } from "jotai";

import { getUptimeMs } from "../core/getUptimeMs";
import type { BeatEvent } from "../core/services/ClickEngine";
import { MS_PER_MINUTE } from "../core/tempo/bpm";
import { hapticsEnabledAtom } from "./settingsAtoms";

/** About how long a render blocks JavaScript on a mid-range phone. */
const RENDER_DURATIONS_MS = { small: 30, large: 75 };
/** A late haptic pulse is dropped, whereas a late light still shows. */
const HAPTICS_SAFETY_FACTOR = 2;

/** "small" mounts a list row or closes a sheet, and "large" is any other stage of a screen or sheet. */
export type RenderSize = keyof typeof RENDER_DURATIONS_MS;

/** A state change that mounts or unmounts views. */
interface RenderTask {
  size: RenderSize;
  run: () => void;
}

const nextBeatUptimeAtom = atom(-Infinity);
const renderQueueAtom = atom<readonly RenderTask[]>([]);

export const predictNextBeatAtom = atom(
  null,
  (_get, set, { ageMs, bpm }: BeatEvent) =>
    set(nextBeatUptimeAtom, getUptimeMs() - ageMs + MS_PER_MINUTE / bpm),
);

/** Runs the task at once, or after the next beat if it would delay its light and haptic pulse. */
export const runBetweenBeatsAtom = atom(
  null,
  (get, _set, { size, run }: RenderTask) => {
    const durationMs =
      RENDER_DURATIONS_MS[size] *
      (get(hapticsEnabledAtom) ? HAPTICS_SAFETY_FACTOR : 1);
    const delayMs = get(nextBeatUptimeAtom) - getUptimeMs();
    // With a small negative `delayMs`, the beat's event is queued behind this call.
    if (Math.abs(delayMs) < durationMs) {
      setTimeout(run, Math.max(0, delayMs));
    } else {
      run();
    }
  },
);

const setRenderQueueAtom = atom(
  null,
  (get, set, queue: readonly RenderTask[]) => {
    const [previousHead] = get(renderQueueAtom);
    const [head] = queue;
    set(renderQueueAtom, queue);
    if (head && head !== previousHead) {
      // A timer, so that the previous render's layout and any beat event go first.
      setTimeout(() => set(runBetweenBeatsAtom, head), 0);
    }
  },
);

/**
 * Runs tasks one at a time, so that React cannot batch their renders. Returns the function
 * that dequeues `task`: call it once its render has committed or is no longer needed.
 */
export const enqueueRenderAtom = atom(null, (get, set, task: RenderTask) => {
  set(setRenderQueueAtom, [...get(renderQueueAtom), task]);
  return () =>
    set(
      setRenderQueueAtom,
      get(renderQueueAtom).filter((other) => other !== task),
    );
});
