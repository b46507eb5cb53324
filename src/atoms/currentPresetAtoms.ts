import { atom } from "jotai";

import { getAdjacentPreset } from "../core/presets/presetOrder";
import {
  isSavedBpmRounded,
  isStateEdited,
  mergePresetState,
} from "../core/presets/presetState";
import { setStateBpm } from "../core/tempo/stateTempo";
import type { Preset } from "../models/Preset";
import { loadSetupAtom } from "./engineRequestAtoms";
import {
  createSettingAtom,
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

const isPresetTempoReplacedAtom = createSettingAtom("isPresetTempoReplaced");

/** Tells a 127 that the user has just set from a preset's 127.3 that plays as 127. */
export const markTempoSetAtom = atom(null, (get, set) => {
  const savedBpm = get(currentPresetAtom)?.state.bpm;
  if (savedBpm !== undefined && !Number.isInteger(savedBpm)) {
    set(isPresetTempoReplacedAtom, get(engineStateAtom).bpm !== savedBpm);
  }
});

/** The current preset's exact tempo while it plays rounded, otherwise null. */
export const unroundedBpmAtom = atom((get) => {
  const saved = get(currentPresetAtom)?.state;
  if (!saved || get(decimalBpmAtom) || get(isPresetTempoReplacedAtom)) {
    return null;
  }
  return isSavedBpmRounded(get(engineStateAtom), saved) ? saved.bpm : null;
});

export const unroundedStateAtom = atom((get) => {
  const state = get(engineStateAtom);
  return setStateBpm(state, get(unroundedBpmAtom) ?? state.bpm);
});

export const isPresetEditedAtom = atom((get) => {
  const preset = get(currentPresetAtom);
  return (
    preset !== null && isStateEdited(get(unroundedStateAtom), preset.state)
  );
});

export const markPresetCurrentAtom = atom(null, (_get, set, id: string) =>
  set(updateSettingsAtom, {
    currentPresetId: id,
    isPresetTempoReplaced: false,
  }),
);

/** Turning decimals on restores the tenths of a preset that was playing rounded. */
export const switchDecimalsAtom = atom(null, (get, set, decimalBpm: boolean) =>
  set(updateSettingsAtom, { decimalBpm, lastState: get(unroundedStateAtom) }),
);

export const loadPresetAtom = atom(null, (get, set, preset: Preset) => {
  const state = mergePresetState(get(engineStateAtom), preset.state);
  set(loadSetupAtom, state);
  set(markPresetCurrentAtom, preset.id);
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
