import fc from "fast-check";

import { parsePlaybackState } from "../../../modules/click-engine/src/parsePlaybackState";
import { DRIFT_SPEEDS } from "../../../src/models/Drift";
import type { Mode } from "../../../src/models/EngineState";
import { ACCENTS, SUBDIVISIONS } from "../../../src/models/Meter";
import { SOUNDS } from "../../../src/models/Sound";

function createTenthsArbitrary(min: number, max: number) {
  return fc
    .integer({ min: min * 10, max: max * 10 })
    .map((tenths) => tenths / 10);
}

/** Every mode's setup is present, as it is once a user has tried them all. */
export function createStateArbitrary(
  mode: Mode,
  { minBpm = 20, maxBeatCount = 32 } = {},
) {
  const bpm = createTenthsArbitrary(minBpm, 400);
  const sound = fc.constantFrom(...SOUNDS);
  return fc
    .record({
      bpm,
      decimalBpm: fc.boolean(),
      accents: fc.array(fc.constantFrom(...ACCENTS), {
        minLength: 1,
        maxLength: maxBeatCount,
        size: "max",
      }),
      groupSize: fc.constantFrom(null, 2, 3),
      tempoUnit: fc.constantFrom("cell", "dotted"),
      subdivision: fc.constantFrom(...SUBDIVISIONS),
      swingPercent: fc.integer({ min: 50, max: 75 }),
      sound,
      trainer: fc.record({
        startBpm: bpm,
        endBpm: bpm,
        step: createTenthsArbitrary(0.1, 50),
        barsPerStep: fc.integer({ min: 1, max: 3 }),
      }),
      poly: fc.record({
        a: fc.integer({ min: 1, max: Math.min(16, maxBeatCount) }),
        b: fc.integer({ min: 1, max: 16 }),
        soundA: sound,
        soundB: sound,
      }),
      drift: fc.record({
        targetBpm: bpm,
        amountPercent: fc.integer({ min: 1, max: 15 }),
        speed: fc.constantFrom(...DRIFT_SPEEDS),
      }),
    })
    .map(({ groupSize, ...fields }) => {
      const length = fields.accents.length / groupSize;
      const grouping = Number.isInteger(length)
        ? Array(length).fill(groupSize)
        : null;
      return parsePlaybackState({ ...fields, grouping, mode });
    });
}
