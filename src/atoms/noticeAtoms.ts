import { atom, type Getter, type Setter } from "jotai";

import {
  type PlaybackError,
  playbackErrorAtom,
  updateEngineAtom,
} from "./playbackAtoms";
import { deletedPresetsAtom, undoDeletionsAtom } from "./presetDeletionAtoms";
import { STORED_KEYS, syncStorageAtom } from "./storageAtoms";

interface Notice {
  message: string;
  actionLabel: string;
  runAction: (set: Setter) => void;
}

const PLAYBACK_ERROR_MESSAGES: Record<PlaybackError, string> = {
  startFailed: "Couldn’t start the sound. Press Play to try again.",
  updateFailed: "Couldn’t apply that change. Stop, then press Play.",
  outputFailed: "The sound output was lost. Press Play to try again.",
};

const REPAIR_MESSAGES = {
  settings: "Some saved settings were damaged and have been reset.",
  presets: "Some saved presets were damaged and have been removed.",
};

function getUndoNotice(get: Getter): Notice | null {
  const [preset, ...otherPresets] = get(deletedPresetsAtom);
  if (!preset) {
    return null;
  }
  return {
    message:
      otherPresets.length === 0
        ? `Deleted “${preset.name}”`
        : `Deleted ${otherPresets.length + 1} presets`,
    actionLabel: "Undo",
    runAction: (set) => set(undoDeletionsAtom),
  };
}

function getPlaybackNotice(get: Getter): Notice | null {
  const error = get(playbackErrorAtom);
  if (!error) {
    return null;
  }
  return {
    message: PLAYBACK_ERROR_MESSAGES[error],
    actionLabel: "Dismiss",
    runAction: (set) => set(playbackErrorAtom, null),
  };
}

function getRepairNotice(get: Getter): Notice | null {
  const repaired = STORED_KEYS.find((stored) => get(stored.wasRepairedAtom));
  if (!repaired) {
    return null;
  }
  return {
    message: REPAIR_MESSAGES[repaired.key],
    actionLabel: "Dismiss",
    runAction: (set) => set(repaired.wasRepairedAtom, false),
  };
}

function getStorageFailureMessage(get: Getter): string | null {
  const unread = STORED_KEYS.filter(
    (stored) => get(stored.readStatusAtom) === "failed",
  );
  const unwritten = STORED_KEYS.filter((stored) =>
    get(stored.hasWriteFailedAtom),
  );
  if (unread.length > 0) {
    return `Couldn’t read your ${joinKeys(unread)}, so changes to them can’t be saved.`;
  }
  return unwritten.length > 0
    ? `Couldn’t save your ${joinKeys(unwritten)}.`
    : null;
}

function joinKeys(storedKeys: typeof STORED_KEYS): string {
  return storedKeys.map(({ key }) => key).join(" and ");
}

async function retryStorage(set: Setter) {
  await set(syncStorageAtom);
  // A successful read replaces the setup, which may be playing.
  set(updateEngineAtom);
}

function getStorageFailureNotice(get: Getter): Notice | null {
  const message = getStorageFailureMessage(get);
  if (!message) {
    return null;
  }
  return {
    message,
    actionLabel: "Retry",
    runAction: (set) => void retryStorage(set),
  };
}

/** One notice shows at a time: first the one that expires, last the one that persists. */
export const noticeAtom = atom(
  (get) =>
    getUndoNotice(get) ??
    getPlaybackNotice(get) ??
    getRepairNotice(get) ??
    getStorageFailureNotice(get),
);

export const runNoticeActionAtom = atom(null, (get, set) =>
  get(noticeAtom)?.runAction(set),
);
