import { dequal } from "dequal";

import type { EngineState } from "../../models/EngineState";
import { quantizeBpm } from "../tempo/bpm";

/** A preset brings only what its own mode plays. */
export function mergePresetState(
  current: EngineState,
  saved: EngineState,
): EngineState {
  const { mode, bpm } = saved;
  if (mode === "poly") {
    return { ...current, mode, bpm, poly: saved.poly };
  }
  return {
    ...saved,
    trainer: mode === "trainer" ? saved.trainer : current.trainer,
    poly: current.poly,
    drift: mode === "drift" ? saved.drift : current.drift,
  };
}

/** True if loading `saved` would change `current`. */
export function isStateEdited(
  current: EngineState,
  saved: EngineState,
): boolean {
  return !dequal(current, mergePresetState(current, saved));
}

/** True if the saved tempo has tenths, and `current` plays it rounded. */
export function isSavedBpmRounded(
  current: EngineState,
  saved: EngineState,
): boolean {
  // A ramp keeps its tenths in the state, and the engine rounds each step.
  const expectedBpm = quantizeBpm(saved.bpm, current.mode === "trainer");
  return !Number.isInteger(saved.bpm) && current.bpm === expectedBpm;
}
