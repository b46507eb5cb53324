import * as v from "valibot";

import { PULSE_COUNT_RANGE } from "./limits";
import { createIntegerSchema } from "./numberSchemas";
import { SOUNDS } from "./Sound";

export const VOICES = ["a", "b"] as const;

export const PolySchema = v.object({
  a: createIntegerSchema(PULSE_COUNT_RANGE),
  b: createIntegerSchema(PULSE_COUNT_RANGE),
  soundA: v.picklist(SOUNDS),
  soundB: v.picklist(SOUNDS),
});

export type Poly = v.InferOutput<typeof PolySchema>;
export type Voice = (typeof VOICES)[number];

export const DEFAULT_POLY: Poly = { a: 3, b: 4, soundA: "wood", soundB: "rim" };

export function formatRatio({ a, b }: Poly): string {
  return `${a}:${b}`;
}
