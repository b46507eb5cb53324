import * as v from "valibot";

import { DEFAULT_ENGINE_STATE, EngineStateSchema } from "./EngineState";
import { SWING_PERCENT_RANGE, VOLUME_PERCENT_RANGE } from "./limits";
import { createIntegerSchema } from "./numberSchemas";

export const THEMES = ["light", "dark", "system"] as const;

/** The settings that the engine receives with the setup. */
export const AudibleSettingsSchema = v.object({
  decimalBpm: v.optional(v.boolean(), false),
  swingPercent: v.optional(createIntegerSchema(SWING_PERCENT_RANGE), 66),
  countIn: v.optional(v.boolean(), false),
  volumePercent: v.optional(createIntegerSchema(VOLUME_PERCENT_RANGE), 100),
  mixWithOthers: v.optional(v.boolean(), false),
});

export const SettingsSchema = v.object({
  theme: v.optional(v.picklist(THEMES), "system"),
  haptics: v.optional(v.boolean(), false),
  keepAwake: v.optional(v.boolean(), true),
  ...AudibleSettingsSchema.entries,
  lastState: v.optional(EngineStateSchema, DEFAULT_ENGINE_STATE),
  currentPresetId: v.optional(v.nullable(v.string()), null),
  /** True once the user has replaced the current preset's fractional tempo. */
  isPresetTempoReplaced: v.optional(v.boolean(), false),
});

export type AudibleSettings = v.InferOutput<typeof AudibleSettingsSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {});
