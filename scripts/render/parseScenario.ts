import { randomInt } from "node:crypto";

import * as v from "valibot";

import { MAX_BLOCK_FRAMES } from "../../dev/engine/WasmCore";
import { MAX_HEADER_VALUE } from "../../modules/click-engine/src/codec";
import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import type { PlaybackState } from "../../src/core/services/ClickEngine";
import { JsonObjectSchema } from "../../src/models/JsonObject";
import { resizeAccents } from "../../src/models/Meter";
import { createIntegerSchema } from "../../src/models/numberSchemas";
import { parseOrThrow } from "../../src/models/parseOrThrow";

const SAMPLE_RATE_RANGE = { min: 8000, max: 192_000 };
const BLOCK_FRAMES_RANGE = { min: 1, max: MAX_BLOCK_FRAMES };

const UpdateSchema = v.strictObject({
  atMs: v.pipe(v.number(), v.minValue(0)),
  load: v.optional(v.boolean(), false),
  state: v.optional(JsonObjectSchema, {}),
});

const ScenarioSchema = v.pipe(
  JsonObjectSchema,
  v.strictObject({
    seconds: v.pipe(v.number(), v.gtValue(0)),
    sampleRate: v.optional(createIntegerSchema(SAMPLE_RATE_RANGE), 48_000),
    blockFrames: v.optional(createIntegerSchema(BLOCK_FRAMES_RANGE), 128),
    driftSeed: v.optional(
      createIntegerSchema({ min: 0, max: MAX_HEADER_VALUE }),
      () => randomInt(MAX_HEADER_VALUE),
    ),
    state: v.optional(JsonObjectSchema, {}),
    updates: v.optional(v.array(UpdateSchema), []),
  }),
);

type JsonObject = v.InferOutput<typeof JsonObjectSchema>;

export interface Scenario extends Omit<
  v.InferOutput<typeof ScenarioSchema>,
  "state" | "updates"
> {
  state: PlaybackState;
  /** Sorted by `atMs`. */
  updates: { atMs: number; load: boolean; state: PlaybackState }[];
}

/** The app's schemas drop unknown fields, which would hide a misspelling. */
function rejectUnknownFields(
  path: string,
  input: unknown,
  parsed: unknown,
): void {
  if (!v.is(JsonObjectSchema, input) || !v.is(JsonObjectSchema, parsed)) return;
  for (const [key, value] of Object.entries(input)) {
    if (!(key in parsed)) throw new Error(`${path}.${key}: unknown field`);
    rejectUnknownFields(`${path}.${key}`, value, parsed[key]);
  }
}

function parseState(path: string, input: unknown): PlaybackState {
  const state = parsePlaybackState(input, path);
  rejectUnknownFields(path, input, state);
  return state;
}

function overlayState(
  path: string,
  previous: PlaybackState,
  fields: JsonObject,
): PlaybackState {
  const merged: JsonObject = { ...previous };
  if (fields.meterNum !== undefined && fields.meterNum !== previous.meterNum) {
    const { meterNum } = parseState(path, { meterNum: fields.meterNum });
    merged.accents = resizeAccents(previous.accents, meterNum);
    merged.grouping = null;
  }
  for (const [key, value] of Object.entries(fields)) {
    const current = merged[key];
    const isSetup =
      v.is(JsonObjectSchema, current) && v.is(JsonObjectSchema, value);
    merged[key] = isSetup ? { ...current, ...value } : value;
  }
  return parseState(path, merged);
}

/** Throws an error that names the invalid field. docs/engine.md describes the format. */
export function parseScenario(input: unknown): Scenario {
  const scenario = parseOrThrow(ScenarioSchema, input, "scenario");
  const state = parseState("scenario.state", scenario.state);
  const sortedEntries = [...scenario.updates.entries()].sort(
    ([, a], [, b]) => a.atMs - b.atMs,
  );

  const updates: Scenario["updates"] = [];
  for (const [index, update] of sortedEntries) {
    const path = `scenario.updates.${index}.state`;
    const previous = updates.at(-1)?.state ?? state;
    updates.push({
      ...update,
      state: overlayState(path, previous, update.state),
    });
  }
  return { ...scenario, state, updates };
}
