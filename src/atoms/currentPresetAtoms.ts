import { atom } from "jotai";

import { getAdjacentPreset } from "../core/presets/presetOrder";
import {
  isSavedBpmRounded,
  isStateEdited,
  mergePresetState,
} from "../core/presets/presetState";
import { setStateBpm } from "../core/tempo/stateTempo";
import type { Preset } from "../models/Preset";
import {
  currentPresetIdAtom,
  decimalBpmAtom,
  engineStateAtom,
  updateSettingsAtom,
} from "./settingsAtoms";
import { storedPresets } from "./storageAtoms";

export const presetsAtom = storedPresets.valueAtom;

/** -1 if no preset is current, or the stored id matches none. */
export const currentPresetIndexAtom = atom((get) => {
  const currentId = get(currentPresetIdAtom);
  return get(presetsAtom).findIndex(({ id }) => id === currentId);
});

export const currentPresetAtom = atom(
  (get) => get(presetsAtom)[get(currentPresetIndexAtom)] ?? null,
);

export const isPresetEditedAtom = atom((get) => {
  const preset = get(currentPresetAtom);
  return (
    preset !== null &&
    isStateEdited(get(engineStateAtom), preset.state, get(decimalBpmAtom))
  );
});

/** The current preset's exact tempo while it plays rounded, otherwise null. */
export const unroundedBpmAtom = atom((get) => {
  const saved = get(currentPresetAtom)?.state;
  return saved &&
    isSavedBpmRounded(get(engineStateAtom), saved, get(decimalBpmAtom))
    ? saved.bpm
    : null;
});

export const unroundedStateAtom = atom((get) => {
  const state = get(engineStateAtom);
  return setStateBpm(state, get(unroundedBpmAtom) ?? state.bpm);
});

/** Turning decimals on restores the tenths of a preset that was playing rounded. */
export const switchDecimalsAtom = atom(null, (get, set, decimalBpm: boolean) =>
  set(updateSettingsAtom, { decimalBpm, lastState: get(unroundedStateAtom) }),
);

export const loadPresetAtom = atom(null, (get, set, preset: Preset) => {
  const lastState = mergePresetState(get(engineStateAtom), preset.state);
  set(
    updateSettingsAtom,
    { lastState, currentPresetId: preset.id },
    { isLoad: true },
  );
});

export const stepPresetAtom = atom(null, (get, set, direction: 1 | -1) => {
  const preset = getAdjacentPreset(
    get(presetsAtom),
    get(currentPresetIndexAtom),
    direction,
  );
  if (preset) {
    set(loadPresetAtom, preset);
  }
});
