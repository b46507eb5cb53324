import type { EngineState } from "../../models/EngineState";
import type { Settings } from "../../models/Settings";
import { quantizeBpm } from "./bpm";

/** Sets the active mode's tempo. In Trainer the ramp owns it, so nothing changes. */
export function setStateBpm(state: EngineState, bpm: number): EngineState {
  if (state.mode === "trainer" || bpm === state.bpm) {
    return state;
  }
  if (state.mode === "drift" && state.drift) {
    return { ...state, bpm, drift: { ...state.drift, targetBpm: bpm } };
  }
  return { ...state, bpm };
}

export function quantizeState(
  state: EngineState,
  decimalBpm: boolean,
): EngineState {
  return setStateBpm(state, quantizeBpm(state.bpm, decimalBpm));
}

/** Enforces the invariant that the tempo is whole while `decimalBpm` is off. */
export function quantizeSettings(settings: Settings): Settings {
  return {
    ...settings,
    lastState: quantizeState(settings.lastState, settings.decimalBpm),
  };
}
