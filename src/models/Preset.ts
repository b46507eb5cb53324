import { v4 as createUuid } from "uuid";
import * as v from "valibot";

import { DEFAULT_ENGINE_STATE, EngineStateSchema } from "./EngineState";
import { JsonObjectSchema } from "./JsonObject";

export function createPresetId(): string {
  // Hermes has no crypto.getRandomValues, and an id only has to be unique.
  const random = Uint8Array.from({ length: 16 }, () => Math.random() * 256);
  return createUuid({ random });
}

export function createTimestamp(): string {
  return new Date().toISOString();
}

/** The stored record also has `order`, which is derived from the array index. */
export const PresetSchema = v.pipe(
  JsonObjectSchema,
  v.object({
    id: v.optional(v.string(), createPresetId),
    name: v.optional(v.string(), "Untitled"),
    state: v.optional(EngineStateSchema, DEFAULT_ENGINE_STATE),
    createdAt: v.optional(v.string(), createTimestamp),
    updatedAt: v.optional(v.string(), createTimestamp),
  }),
);

export type Preset = v.InferOutput<typeof PresetSchema>;
