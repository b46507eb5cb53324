import * as v from "valibot";

import { describeModeSetup } from "../../src/core/presets/presetSummary";
import { EngineStateSchema } from "../../src/models/EngineState";

test.each([
  [
    {
      mode: "trainer",
      trainer: { startBpm: 120, endBpm: 160, step: 4, barsPerStep: 2 },
    },
    "120 → 160, +4 every 2 bars",
  ],
  [
    {
      mode: "trainer",
      trainer: { startBpm: 92.5, endBpm: 90, step: 0.1, barsPerStep: 1 },
    },
    "92.5 → 90, −0.1 every bar",
  ],
  [
    { mode: "trainer", trainer: { startBpm: 90, endBpm: 90 } },
    "90 → 90, steady",
  ],
  [{ mode: "poly" }, "3:4"],
  [{ mode: "drift" }, "±5%, medium"],
  [{ mode: "standard", poly: {} }, null],
])("describes %j as %j", (state, expected) => {
  expect(describeModeSetup(v.parse(EngineStateSchema, state))).toBe(expected);
});
