import { atom } from "jotai";

import { insertPreset, removePreset } from "../core/presets/presetOrder";
import { MAX_PRESET_COUNT } from "../models/limits";
import { createPresetId, createTimestamp, type Preset } from "../models/Preset";
import {
  markPresetCurrentAtom,
  presetsAtom,
  unroundedStateAtom,
} from "./currentPresetAtoms";
import { deletedPresetsAtom } from "./presetDeletionAtoms";
import { storedPresets } from "./storageAtoms";

export const arePresetsLoadedAtom = atom(
  (get) => get(storedPresets.readStatusAtom) === "done",
);

/** Until its undo expires, a deleted preset counts toward the limit. */
export const isPresetLimitReachedAtom = atom(
  (get) =>
    get(presetsAtom).length + get(deletedPresetsAtom).length >=
    MAX_PRESET_COUNT,
);

export const savePresetAtom = atom(null, (get, set, name: string) => {
  const timestamp = createTimestamp();
  const preset: Preset = {
    id: createPresetId(),
    name,
    state: get(unroundedStateAtom),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  set(presetsAtom, [...get(presetsAtom), preset]);
  set(markPresetCurrentAtom, preset.id);
});

const updatePresetAtom = atom(
  null,
  (get, set, id: string, changes: Partial<Preset>) =>
    set(
      presetsAtom,
      get(presetsAtom).map((preset) =>
        preset.id === id
          ? { ...preset, ...changes, updatedAt: createTimestamp() }
          : preset,
      ),
    ),
);

export const renamePresetAtom = atom(
  null,
  (_get, set, id: string, name: string) => set(updatePresetAtom, id, { name }),
);

export const overwritePresetAtom = atom(null, (get, set, id: string) => {
  set(updatePresetAtom, id, { state: get(unroundedStateAtom) });
  set(markPresetCurrentAtom, id);
});

export const movePresetAtom = atom(
  null,
  (get, set, fromIndex: number, toIndex: number) => {
    const presets = get(presetsAtom);
    const preset = presets[fromIndex];
    if (preset && toIndex !== fromIndex) {
      set(
        presetsAtom,
        insertPreset(removePreset(presets, preset.id), preset, toIndex),
      );
    }
  },
);
