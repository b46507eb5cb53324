import { dequal } from "dequal";

import type { EngineState } from "../../models/EngineState";
import { quantizeState } from "../tempo/stateTempo";

/** A mode that the preset has no setup for keeps the one that it remembers. */
export function mergePresetState(
  current: EngineState,
  saved: EngineState,
): EngineState {
  return {
    ...saved,
    trainer: saved.trainer ?? current.trainer,
    poly: saved.poly ?? current.poly,
    drift: saved.drift ?? current.drift,
  };
}

function omitInactiveSetups(state: EngineState): EngineState {
  return {
    ...state,
    trainer: state.mode === "trainer" ? state.trainer : null,
    poly: state.mode === "poly" ? state.poly : null,
    drift: state.mode === "drift" ? state.drift : null,
  };
}

/** Rounding for `decimalBpm` and the setups of inactive modes are not edits. */
export function isStateEdited(
  current: EngineState,
  saved: EngineState,
  decimalBpm: boolean,
): boolean {
  return !dequal(
    omitInactiveSetups(current),
    omitInactiveSetups(quantizeState(saved, decimalBpm)),
  );
}

/** True while the saved tempo has tenths, plays rounded and has not been changed. */
export function isSavedBpmRounded(
  current: EngineState,
  saved: EngineState,
  decimalBpm: boolean,
): boolean {
  return (
    !decimalBpm &&
    !Number.isInteger(saved.bpm) &&
    current.bpm === quantizeState(saved, decimalBpm).bpm
  );
}
