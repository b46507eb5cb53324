/** The adapter's side of the fixture. test/native/core/contract_test.cpp is the core's. */

import fc from "fast-check";

import { loadWasmModule } from "../../dev/engine/loadWasmModule";
import { WasmCore } from "../../dev/engine/WasmCore";
import {
  decodeEvents,
  encodeState,
} from "../../modules/click-engine/src/codec";
import { CODES } from "../../modules/click-engine/src/codes";
import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { renderAudio } from "../../scripts/audio/renderAudio";
import { quantizeBpm } from "../../src/core/tempo/bpm";
import { describeRampDuration } from "../../src/core/trainer/ramp";
import * as limits from "../../src/models/limits";
import contract from "../fixtures/engine-contract.json";

test("every enumeration has the contract's codes", () => {
  expect(CODES).toEqual(contract.codes);
});

test.each(contract.states)(
  "the named fields of state %# encode to its values",
  ({ header, fields, values }) => {
    expect(encodeState(fields, header)).toEqual(values);
  },
);

test("an event's values decode to its named fields", () => {
  const { header, heardUptimeMs, fields, values } = contract.event;
  expect(decodeEvents(values, heardUptimeMs + 7)).toEqual([
    { ...header, event: { ...fields, ageMs: 7 } },
  ]);
});

describe.each([
  ["bpm", limits.BPM_RANGE, 0.1],
  ["meterNum", limits.BEATS_PER_BAR_RANGE, 1],
  ["swingPercent", limits.SWING_PERCENT_RANGE, 1],
  ["volumePercent", limits.VOLUME_PERCENT_RANGE, 1],
  ["trainer.startBpm", limits.BPM_RANGE, 0.1],
  ["trainer.endBpm", limits.BPM_RANGE, 0.1],
  ["trainer.step", limits.TRAINER_STEP_RANGE, 0.1],
  ["trainer.barsPerStep", limits.BARS_PER_STEP_RANGE, 1],
  ["poly.a", limits.PULSE_COUNT_RANGE, 1],
  ["poly.b", limits.PULSE_COUNT_RANGE, 1],
  ["drift.targetBpm", limits.BPM_RANGE, 0.1],
  ["drift.amountPercent", limits.DRIFT_PERCENT_RANGE, 1],
])("the core's range of %s", (path, { min, max }, step) => {
  function startCore(value: number) {
    const { header, fields } = contract.states[1];
    const [key, nestedKey] = path.split(".");
    const field = nestedKey ? { ...fields[key], [nestedKey]: value } : value;
    const core = new WasmCore(loadWasmModule());
    core.start(encodeState({ ...fields, [key]: field }, header));
    return core;
  }

  test.each([min, max])("includes the app's limit %d", (value) => {
    expect(startCore(value).isPlaying()).toBe(true);
  });

  test.each([min - step, max + step])("excludes %d", (value) => {
    expect(() => startCore(value)).toThrow(`${path} is ${value},`);
  });
});

test.each([
  [{ bpm: 401 }, /^state\.bpm: .*401/],
  [{ poly: { soundA: "gong" } }, /^state\.poly\.soundA: .*"gong"/],
  [{ meterNum: 4, grouping: [2, 3] }, /grouping .*\[2,3\]/],
])(
  "the adapter's refusal of %j names the field and its value",
  (fields, message) => {
    expect(() => parsePlaybackState(fields)).toThrow(message);
  },
);

test("the core rounds a tempo as the screen does", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 200, max: 4000 }),
      fc.boolean(),
      async (tenths, decimalBpm) => {
        const bpm = tenths / 10;
        const { beats } = await renderAudio({
          seconds: 0.11,
          sampleRate: 8000,
          state: { bpm, decimalBpm },
        });
        expect(beats[0].bpm).toBe(quantizeBpm(bpm, decimalBpm));
      },
    ),
    {
      numRuns: 50,
      examples: [
        [1264, false],
        [1265, false],
      ],
    },
  );
});

test("a ramp lasts as many bars as its sheet says", async () => {
  const bpm = fc.integer({ min: 3800, max: 4000 }).map((tenths) => tenths / 10);
  await fc.assert(
    fc.asyncProperty(
      fc.record({
        startBpm: bpm,
        endBpm: bpm,
        step: fc.integer({ min: 3, max: 100 }).map((tenths) => tenths / 10),
        barsPerStep: fc.integer({ min: 1, max: 3 }),
        endBehaviour: fc.constant("stop" as const),
      }),
      fc.boolean(),
      async (trainer, decimalBpm) => {
        const { beats } = await renderAudio({
          seconds: 35,
          sampleRate: 8000,
          state: { mode: "trainer", meterNum: 1, trainer, decimalBpm },
        });
        expect(describeRampDuration(trainer)).toContain(
          `stops after ${beats.length} bar`,
        );
      },
    ),
    { numRuns: 40 },
  );
});
