import { BARS_PER_STEP_RANGE, TRAINER_STEP_RANGE } from "../../models/limits";
import type { EndBehaviour, Trainer } from "../../models/Trainer";
import { parseInteger, parseTenths } from "../input/parseNumber";
import { formatBpm, parseBpm } from "../tempo/bpm";

export type TrainerField = "startBpm" | "endBpm" | "step" | "barsPerStep";

export interface TrainerFormValues extends Record<TrainerField, string> {
  endBehaviour: EndBehaviour;
}

export interface ParsedTrainerForm {
  /** Null while any field is invalid. */
  trainer: Trainer | null;
  errors: Record<TrainerField, string | undefined>;
}

export function formatTrainerForm(trainer: Trainer): TrainerFormValues {
  return {
    startBpm: formatBpm(trainer.startBpm),
    endBpm: formatBpm(trainer.endBpm),
    step: formatBpm(trainer.step),
    barsPerStep: String(trainer.barsPerStep),
    endBehaviour: trainer.endBehaviour,
  };
}

export function parseTrainerForm(values: TrainerFormValues): ParsedTrainerForm {
  const startBpm = parseBpm(values.startBpm);
  const endBpm = parseBpm(values.endBpm);
  const step = parseTenths(values.step, TRAINER_STEP_RANGE);
  const barsPerStep = parseInteger(values.barsPerStep, BARS_PER_STEP_RANGE);
  const isValid =
    startBpm.isValid && endBpm.isValid && step.isValid && barsPerStep.isValid;
  return {
    trainer: isValid
      ? {
          startBpm: startBpm.value,
          endBpm: endBpm.value,
          step: step.value,
          barsPerStep: barsPerStep.value,
          endBehaviour: values.endBehaviour,
        }
      : null,
    errors: {
      startBpm: startBpm.message,
      endBpm: endBpm.message,
      step: step.message,
      barsPerStep: barsPerStep.message,
    },
  };
}
