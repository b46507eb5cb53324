import { atom } from "jotai";

import { quantizeSettings } from "../core/tempo/stateTempo";
import type { Settings } from "../models/Settings";
import { storedSettings } from "./storageAtoms";

export const updateSettingsAtom = atom(
  null,
  (get, set, changes: Partial<Settings>) => {
    const settings = { ...get(storedSettings.valueAtom), ...changes };
    set(storedSettings.valueAtom, quantizeSettings(settings));
  },
);

export function createSettingAtom<Key extends keyof Settings>(key: Key) {
  return atom(
    (get) => get(storedSettings.valueAtom)[key],
    (_get, set, value: Settings[Key]) =>
      set(updateSettingsAtom, { [key]: value }),
  );
}

export const themeSettingAtom = createSettingAtom("theme");
export const decimalBpmAtom = createSettingAtom("decimalBpm");
export const hapticsEnabledAtom = createSettingAtom("haptics");
export const keepAwakeEnabledAtom = createSettingAtom("keepAwake");
export const swingPercentAtom = createSettingAtom("swingPercent");
export const countInAtom = createSettingAtom("countIn");
export const volumePercentAtom = createSettingAtom("volumePercent");
export const engineStateAtom = createSettingAtom("lastState");
export const currentPresetIdAtom = createSettingAtom("currentPresetId");

export const isMutedAtom = atom((get) => get(volumePercentAtom) === 0);
