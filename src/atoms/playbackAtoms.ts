import { atom } from "jotai";
import * as v from "valibot";

import { EMPTY_DRIFT_RUN } from "../core/drift/driftRun";
import type {
  EngineEvent,
  PlaybackState,
  UpdateOptions,
} from "../core/services/ClickEngine";
import { AudibleSettingsSchema } from "../models/Settings";
import {
  clearBeatsAtom,
  driftRunAtom,
  isChangePendingAtom,
  isLoadPendingAtom,
  recordBeatAtom,
} from "./beatAtoms";
import { servicesAtom } from "./servicesAtom";
import { storedSettings } from "./storageAtoms";

type PlaybackStatus = "stopped" | "starting" | "playing";
export type PlaybackError = "startFailed" | "updateFailed" | "outputFailed";

const statusAtom = atom<PlaybackStatus>("stopped");

/** Changes whenever a run begins or ends, which invalidates engine replies in flight. */
const generationAtom = atom(0);

export const playbackErrorAtom = atom<PlaybackError | null>(null);

export const isStoppedAtom = atom((get) => get(statusAtom) === "stopped");

/** True only once the engine has confirmed the start. */
export const isPlayingAtom = atom((get) => get(statusAtom) === "playing");

const playbackStateAtom = atom((get): PlaybackState => {
  const settings = get(storedSettings.valueAtom);
  return { ...settings.lastState, ...v.parse(AudibleSettingsSchema, settings) };
});

const resetRunAtom = atom(null, (get, set, status: PlaybackStatus) => {
  set(generationAtom, get(generationAtom) + 1);
  set(statusAtom, status);
  set(clearBeatsAtom);
});

export const startPlaybackAtom = atom(null, async (get, set) => {
  set(resetRunAtom, "starting");
  set(playbackErrorAtom, null);
  set(driftRunAtom, EMPTY_DRIFT_RUN);
  const generation = get(generationAtom);
  try {
    await get(servicesAtom).clickEngine.start(get(playbackStateAtom));
    if (generation === get(generationAtom)) {
      set(statusAtom, "playing");
    }
  } catch {
    if (generation === get(generationAtom)) {
      set(resetRunAtom, "stopped");
      set(playbackErrorAtom, "startFailed");
    }
  }
});

export const togglePlaybackAtom = atom(null, (get, set) => {
  if (get(isStoppedAtom)) {
    void set(startPlaybackAtom);
  } else {
    get(servicesAtom).clickEngine.stop();
    set(resetRunAtom, "stopped");
  }
});

export const updateEngineAtom = atom(
  null,
  (get, set, options?: UpdateOptions) => {
    if (get(isStoppedAtom)) {
      return;
    }
    if (options?.isLoad) {
      set(isLoadPendingAtom, true);
    }
    get(servicesAtom)
      .clickEngine.update(get(playbackStateAtom), options)
      .catch(() => set(playbackErrorAtom, "updateFailed"));
  },
);

/** Adopts the engine's status, because events can be missed while the app is in the background. */
export const refreshStatusAtom = atom(null, async (get, set) => {
  const generation = get(generationAtom);
  const { isPlaying } = await get(servicesAtom).clickEngine.getStatus();
  if (generation === get(generationAtom) && isPlaying !== get(isPlayingAtom)) {
    set(resetRunAtom, isPlaying ? "playing" : "stopped");
  }
});

export const handleEngineEventAtom = atom(
  null,
  (get, set, event: EngineEvent) => {
    switch (event.type) {
      case "beat":
        if (event.sub === 0) {
          set(recordBeatAtom, event);
        }
        break;
      case "changeDeferred":
        set(isChangePendingAtom, true);
        break;
      case "changeApplied":
        set(clearBeatsAtom);
        break;
      case "failed":
        set(
          playbackErrorAtom,
          get(isPlayingAtom) ? "outputFailed" : "startFailed",
        );
        set(resetRunAtom, "stopped");
        break;
      case "stopped":
      case "interrupted":
        set(resetRunAtom, "stopped");
        break;
      case "barComplete":
        break;
    }
  },
);
