import { atom } from "jotai";

import {
  type Neighbours,
  removePreset,
  restorePreset,
} from "../core/presets/presetOrder";
import type { Preset } from "../models/Preset";
import { presetsAtom } from "./currentPresetAtoms";
import { currentPresetIdAtom } from "./settingsAtoms";

const UNDO_TIMEOUT_MS = 5000;

interface Deletion {
  preset: Preset;
  neighbours: Neighbours;
  wasCurrent: boolean;
}

/** The deletions that can still be undone, newest first. */
const deletionsAtom = atom<readonly Deletion[]>([]);

export const deletedPresetsAtom = atom((get) =>
  get(deletionsAtom).map(({ preset }) => preset),
);

export const deletePresetAtom = atom(null, (get, set, id: string) => {
  const presets = get(presetsAtom);
  const index = presets.findIndex((preset) => preset.id === id);
  const preset = presets[index];
  if (!preset) {
    return;
  }
  const wasCurrent = id === get(currentPresetIdAtom);
  set(presetsAtom, removePreset(presets, id));
  if (wasCurrent) {
    set(currentPresetIdAtom, null);
  }

  const neighbours = {
    previousId: presets[index - 1]?.id,
    nextId: presets[index + 1]?.id,
  };
  const deletions = [{ preset, neighbours, wasCurrent }, ...get(deletionsAtom)];
  set(deletionsAtom, deletions);
  setTimeout(() => {
    // A later deletion restarts the timeout for all of them.
    if (get(deletionsAtom) === deletions) {
      set(deletionsAtom, []);
    }
  }, UNDO_TIMEOUT_MS);
});

export const undoDeletionsAtom = atom(null, (get, set) => {
  for (const { preset, neighbours, wasCurrent } of get(deletionsAtom)) {
    set(presetsAtom, restorePreset(get(presetsAtom), preset, neighbours));
    // A preset that was loaded in the meantime stays current.
    if (wasCurrent && get(currentPresetIdAtom) === null) {
      set(currentPresetIdAtom, preset.id);
    }
  }
  set(deletionsAtom, []);
});
