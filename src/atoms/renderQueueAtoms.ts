import { atom, type Getter } from "jotai";

import {
  type RenderTask,
  runBetweenBeatsAtom,
  wouldDelayBeat,
} from "./beatSchedulingAtoms";
import { isPlayingAtom } from "./playbackAtoms";
import { hapticsEnabledAtom } from "./settingsAtoms";

const renderQueueAtom = atom<readonly RenderTask[]>([]);

/** Two small renders share a commit and its layout pass, if there is time for a large one. */
function runQueuedTask(get: Getter, task: RenderTask): void {
  const [head, next] = get(renderQueueAtom);
  // `task` may have been dequeued while it waited.
  if (task !== head) {
    return;
  }
  task.run();
  if (
    task.size === "small" &&
    next?.size === "small" &&
    !wouldDelayBeat(get, "large")
  ) {
    next.run();
  }
}

const scheduleQueuedTaskAtom = atom(null, (get, set, task: RenderTask) => {
  const run = () => runQueuedTask(get, task);
  // A timer, so that any beat event goes first.
  const startTimer = () =>
    setTimeout(() => set(runBetweenBeatsAtom, { ...task, run }), 0);
  if (task.size === "large" && get(hapticsEnabledAtom) && get(isPlayingAtom)) {
    // The previous render's frame would otherwise take the time reserved for `task`.
    requestAnimationFrame(startTimer);
  } else {
    startTimer();
  }
});

const setRenderQueueAtom = atom(
  null,
  (get, set, queue: readonly RenderTask[]) => {
    const [previousHead] = get(renderQueueAtom);
    const [head] = queue;
    set(renderQueueAtom, queue);
    if (head && head !== previousHead) {
      set(scheduleQueuedTaskAtom, head);
    }
  },
);

/**
 * Runs tasks in turn, so that React cannot batch them into one long render. Returns the
 * function that dequeues `task`: call it once its render has committed or is no longer needed.
 */
export const enqueueRenderAtom = atom(null, (get, set, task: RenderTask) => {
  set(setRenderQueueAtom, [...get(renderQueueAtom), task]);
  return () =>
    set(
      setRenderQueueAtom,
      get(renderQueueAtom).filter((other) => other !== task),
    );
});
