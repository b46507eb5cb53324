import * as v from "valibot";

import { BPM_RANGE, DRIFT_PERCENT_RANGE } from "./limits";
import { createIntegerSchema, createTenthsSchema } from "./numberSchemas";

export const DRIFT_SPEEDS = ["slow", "med", "fast"] as const;

export const DriftSchema = v.object({
  targetBpm: createTenthsSchema(BPM_RANGE),
  amountPercent: createIntegerSchema(DRIFT_PERCENT_RANGE),
  speed: v.picklist(DRIFT_SPEEDS),
});

export type Drift = v.InferOutput<typeof DriftSchema>;
export type DriftSpeed = Drift["speed"];

export interface DriftSample {
  /** Milliseconds on the audio clock. */
  t: number;
  bpm: number;
}

export function createDefaultDrift(targetBpm: number): Drift {
  return { targetBpm, amountPercent: 5, speed: "med" };
}
