import { dequal } from "dequal";
import { atom } from "jotai";

import { EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import { logError } from "../core/logError";
import type { StartOptions } from "../core/services/ClickEngine";
import { clearBeatsAtom } from "./beatAtoms";
import { driftRunAtom } from "./driftAtoms";
import { type EngineRequest, engineRequestAtom } from "./engineRequestAtoms";
import { rampProgressAtom } from "./rampAtoms";
import { servicesAtom } from "./servicesAtom";

type PlaybackStatus = "stopped" | "starting" | "playing";
export type PlaybackError = "startFailed" | "updateFailed" | "outputFailed";

const statusAtom = atom<PlaybackStatus>("stopped");

/** Changes whenever a run begins or ends, which invalidates engine replies in flight. */
const generationAtom = atom(0);

/** The latest request that the engine received. Null while stopped. */
const sentRequestAtom = atom<EngineRequest | null>(null);

export const playbackErrorAtom = atom<PlaybackError | null>(null);

export const isStoppedAtom = atom((get) => get(statusAtom) === "stopped");

/** True only once the engine has confirmed the start. */
export const isPlayingAtom = atom((get) => get(statusAtom) === "playing");

/** True during a run that started on a beat anchor. */
export const isRunAnchoredAtom = atom(false);

export const resetRunAtom = atom(null, (get, set, status: PlaybackStatus) => {
  set(generationAtom, get(generationAtom) + 1);
  set(statusAtom, status);
  set(sentRequestAtom, null);
  set(isRunAnchoredAtom, false);
  set(clearBeatsAtom);
});

/** Begins a new run, replacing any current one. */
export const startPlaybackAtom = atom(
  null,
  async (get, set, options?: StartOptions) => {
    const request = get(engineRequestAtom);
    set(resetRunAtom, get(isPlayingAtom) ? "playing" : "starting");
    set(sentRequestAtom, request);
    set(isRunAnchoredAtom, options?.anchor !== undefined);
    set(playbackErrorAtom, null);
    set(rampProgressAtom, null);
    set(driftRunAtom, EMPTY_DRIFT_RUN);
    const generation = get(generationAtom);
    try {
      await get(servicesAtom).clickEngine.start(request.state, options);
      if (generation === get(generationAtom)) {
        set(statusAtom, "playing");
      }
    } catch (error) {
      logError("clickEngine.start", error);
      if (generation === get(generationAtom)) {
        set(resetRunAtom, "stopped");
        set(playbackErrorAtom, "startFailed");
      }
    }
  },
);

export const stopPlaybackAtom = atom(null, (get, set) => {
  get(servicesAtom).clickEngine.stop();
  set(resetRunAtom, "stopped");
});

export const togglePlaybackAtom = atom(null, (get, set) => {
  if (get(isStoppedAtom)) {
    void set(startPlaybackAtom);
  } else {
    set(stopPlaybackAtom);
  }
});

/** Returns the function that stops again and restores the previous run's results. */
export const startWithUndoAtom = atom(null, (get, set) => {
  const rampProgress = get(rampProgressAtom);
  const driftRun = get(driftRunAtom);
  void set(startPlaybackAtom);
  return () => {
    set(stopPlaybackAtom);
    set(rampProgressAtom, rampProgress);
    set(driftRunAtom, driftRun);
  };
});

const reportUpdateFailureAtom = atom(null, (_get, set, error: unknown) => {
  logError("clickEngine.update", error);
  set(playbackErrorAtom, "updateFailed");
});

/** Updates a running engine if what it should play has changed. */
export const syncEngineAtom = atom(null, (get, set) => {
  const sentRequest = get(sentRequestAtom);
  const request = get(engineRequestAtom);
  if (!sentRequest || dequal(request, sentRequest)) {
    return;
  }
  set(sentRequestAtom, request);
  const isLoad = request.loadCount !== sentRequest.loadCount;
  get(servicesAtom)
    .clickEngine.update(request.state, { isLoad })
    .catch((error) => set(reportUpdateFailureAtom, error));
});

export const nudgePlaybackAtom = atom(null, (get, set, direction: 1 | -1) => {
  get(servicesAtom)
    .clickEngine.nudge(direction)
    .catch((error) => set(reportUpdateFailureAtom, error));
});

/** Notices the end of a run whose event was missed while the app was in the background. */
export const refreshStatusAtom = atom(null, async (get, set) => {
  const generation = get(generationAtom);
  const { isPlaying } = await get(servicesAtom).clickEngine.getStatus();
  if (generation === get(generationAtom) && !isPlaying) {
    set(resetRunAtom, "stopped");
  }
});
