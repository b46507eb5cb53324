import * as v from "valibot";

import { createDefaultDrift, DriftSchema } from "./Drift";
import { JsonObjectSchema } from "./JsonObject";
import { BEATS_PER_BAR_RANGE, BPM_RANGE } from "./limits";
import {
  ACCENTS,
  createCompoundGrouping,
  isCompound,
  NOTE_VALUES,
  resizeAccents,
  SUBDIVISIONS,
  sumGroups,
  TEMPO_UNITS,
} from "./Meter";
import { createIntegerSchema, createTenthsSchema } from "./numberSchemas";
import { DEFAULT_POLY, PolySchema } from "./Poly";
import { SOUNDS } from "./Sound";
import { createDefaultTrainer, TrainerSchema } from "./Trainer";

export const MODES = ["standard", "trainer", "poly", "drift"] as const;

const CompleteStateSchema = v.object({
  mode: v.picklist(MODES),
  bpm: createTenthsSchema(BPM_RANGE),
  meterNum: createIntegerSchema(BEATS_PER_BAR_RANGE),
  meterDen: v.picklist(NOTE_VALUES),
  grouping: v.nullable(v.array(createIntegerSchema(BEATS_PER_BAR_RANGE))),
  tempoUnit: v.picklist(TEMPO_UNITS),
  subdivision: v.picklist(SUBDIVISIONS),
  accents: v.array(v.picklist(ACCENTS)),
  sound: v.picklist(SOUNDS),
  trainer: v.nullable(TrainerSchema),
  poly: v.nullable(PolySchema),
  drift: v.nullable(DriftSchema),
});

const PartialStateSchema = v.partial(
  v.object({
    ...CompleteStateSchema.entries,
    trainer: v.nullable(v.partial(TrainerSchema)),
    poly: v.nullable(v.partial(PolySchema)),
    drift: v.nullable(v.partial(DriftSchema)),
  }),
);

export type EngineState = v.InferOutput<typeof CompleteStateSchema>;
export type Mode = EngineState["mode"];
type PartialState = v.InferOutput<typeof PartialStateSchema>;

export const DEFAULT_ENGINE_STATE: EngineState = {
  mode: "standard",
  bpm: 120,
  meterNum: 4,
  meterDen: 4,
  grouping: null,
  tempoUnit: "cell",
  subdivision: "quarter",
  accents: resizeAccents([], 4),
  sound: "click",
  trainer: null,
  poly: null,
  drift: null,
};

/** Activates `mode` with its remembered or default setup. `bpm` mirrors the mode's own tempo. */
export function activateMode(state: EngineState, mode: Mode): EngineState {
  switch (mode) {
    case "standard":
      return { ...state, mode };
    case "trainer": {
      const trainer = state.trainer ?? createDefaultTrainer(state.bpm);
      return { ...state, mode, trainer, bpm: trainer.startBpm };
    }
    case "poly":
      return { ...state, mode, poly: state.poly ?? DEFAULT_POLY };
    case "drift": {
      const drift = state.drift ?? createDefaultDrift(state.bpm);
      return { ...state, mode, drift, bpm: drift.targetBpm };
    }
  }
}

function inferMeterNum({ meterNum, accents, grouping }: PartialState): number {
  const groupedBeatCount = grouping ? sumGroups(grouping) : undefined;
  return (
    meterNum ??
    accents?.length ??
    groupedBeatCount ??
    DEFAULT_ENGINE_STATE.meterNum
  );
}

function fillDefaults(partial: PartialState): EngineState {
  const { bpm = DEFAULT_ENGINE_STATE.bpm, trainer, poly, drift } = partial;
  const meterNum = inferMeterNum(partial);
  const {
    tempoUnit = DEFAULT_ENGINE_STATE.tempoUnit,
    grouping = tempoUnit === "dotted" ? createCompoundGrouping(meterNum) : null,
  } = partial;
  const state: EngineState = {
    ...DEFAULT_ENGINE_STATE,
    ...partial,
    meterNum,
    grouping,
    tempoUnit: isCompound(grouping) ? tempoUnit : "cell",
    accents: partial.accents ?? resizeAccents([], meterNum),
    trainer: trainer
      ? { ...createDefaultTrainer(trainer.startBpm ?? bpm), ...trainer }
      : null,
    poly: poly ? { ...DEFAULT_POLY, ...poly } : null,
    drift: drift ? { ...createDefaultDrift(bpm), ...drift } : null,
  };
  return activateMode(state, state.mode);
}

/** Parses JSON data. A missing field, at any depth, takes a default that fits the fields present. */
export const EngineStateSchema = v.pipe(
  JsonObjectSchema,
  PartialStateSchema,
  v.transform(fillDefaults),
  CompleteStateSchema,
  v.check(
    (state) => state.accents.length === state.meterNum,
    ({ input }) =>
      `accents.length must equal meterNum (${input.meterNum}) but is ${input.accents.length}`,
  ),
  v.check(
    (state) => !state.grouping || sumGroups(state.grouping) === state.meterNum,
    ({ input }) =>
      `grouping must sum to meterNum (${input.meterNum}) but is [${input.grouping?.join()}]`,
  ),
);
