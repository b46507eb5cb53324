import { atom, type Getter, type Setter } from "jotai";

import { type PlaybackError, playbackErrorAtom } from "./playbackAtoms";
import { deletedPresetsAtom, undoDeletionsAtom } from "./presetDeletionAtoms";
import { STORAGE_ATOMS, syncStorageAtom } from "./storageAtoms";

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
  for (const { repairMessageAtom } of STORAGE_ATOMS) {
    const message = get(repairMessageAtom);
    if (message) {
      return {
        message,
        actionLabel: "Dismiss",
        runAction: (set) => set(repairMessageAtom, null),
      };
    }
  }
  return null;
}

function getStorageFailureMessage(get: Getter): string | null {
  const unread = STORAGE_ATOMS.filter(
    (stored) => get(stored.readStatusAtom) === "failed",
  );
  const unwritten = STORAGE_ATOMS.filter((stored) =>
    get(stored.hasWriteFailedAtom),
  );
  if (unread.length > 0) {
    return `Couldn’t read your ${joinKeys(unread)}, so changes to them can’t be saved.`;
  }
  return unwritten.length > 0
    ? `Couldn’t save your ${joinKeys(unwritten)}.`
    : null;
}

function joinKeys(storageAtoms: typeof STORAGE_ATOMS): string {
  return storageAtoms.map(({ key }) => key).join(" and ");
}

function getStorageFailureNotice(get: Getter): Notice | null {
  const message = getStorageFailureMessage(get);
  if (!message) {
    return null;
  }
  return {
    message,
    actionLabel: "Retry",
    runAction: (set) => set(syncStorageAtom),
  };
}

/** One notice shows at a time: first the one that expires, last those that only inform. */
export const noticeAtom = atom(
  (get) =>
    getUndoNotice(get) ??
    getStorageFailureNotice(get) ??
    getPlaybackNotice(get) ??
    getRepairNotice(get),
);

export const runNoticeActionAtom = atom(null, (get, set) =>
  get(noticeAtom)?.runAction(set),
);
