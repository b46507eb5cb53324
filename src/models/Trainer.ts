import * as v from "valibot";

import {
  BARS_PER_STEP_RANGE,
  BPM_RANGE,
  clampToRange,
  TRAINER_STEP_RANGE,
} from "./limits";
import {
  createIntegerSchema,
  createTenthsSchema,
  roundToTenths,
} from "./numberSchemas";

export const END_BEHAVIOURS = ["hold", "stop"] as const;

export const TrainerSchema = v.object({
  startBpm: createTenthsSchema(BPM_RANGE),
  endBpm: createTenthsSchema(BPM_RANGE),
  step: createTenthsSchema(TRAINER_STEP_RANGE),
  barsPerStep: createIntegerSchema(BARS_PER_STEP_RANGE),
  endBehaviour: v.picklist(END_BEHAVIOURS),
});

export type Trainer = v.InferOutput<typeof TrainerSchema>;
export type EndBehaviour = Trainer["endBehaviour"];

const DEFAULT_RAMP_BPM = 20;

export function createDefaultTrainer(startBpm: number): Trainer {
  return {
    startBpm,
    endBpm: clampToRange(roundToTenths(startBpm + DEFAULT_RAMP_BPM), BPM_RANGE),
    step: 2,
    barsPerStep: 4,
    endBehaviour: "hold",
  };
}
