import fc from "fast-check";

import {
  computeExpectedBars,
  indexBeatTempos,
} from "../../scripts/audio/expectedClicks";
import { renderAudio } from "../../scripts/audio/renderAudio";
import { MODES } from "../../src/models/EngineState";
import { createStateArbitrary } from "./support/arbitraries";
import { expectClicks } from "./support/assertions";

const SHORT_BARS = { minBpm: 150, maxBeatCount: 3 };

describe.each([
  { name: "any bar", limits: {} },
  { name: "short bars", limits: SHORT_BARS },
])("with $name", ({ limits }) => {
  test.each(MODES)("%s follows the specification's formulas", async (mode) => {
    await fc.assert(
      fc.asyncProperty(
        createStateArbitrary(mode, limits),
        fc.constantFrom(44_100, 48_000),
        async (state, sampleRate) => {
          const rendering = await renderAudio({
            seconds: 8.07,
            sampleRate,
            state,
          });
          const getDriftBpm = indexBeatTempos(rendering.beats);
          await expectClicks(
            rendering,
            computeExpectedBars(state, { barCount: 60, getDriftBpm }).clicks,
          );
        },
      ),
      { numRuns: 20 },
    );
  });
});

describe.each(MODES)("a load during %s", (firstMode) => {
  test.each(MODES)(
    "starts %s on the next bar, with every click whole",
    async (secondMode) => {
      await fc.assert(
        fc.asyncProperty(
          createStateArbitrary(firstMode, SHORT_BARS),
          createStateArbitrary(secondMode, SHORT_BARS),
          fc.integer({ min: 1, max: 99 }),
          async (first, second, percentOfBar) => {
            const unchanged = await renderAudio({ seconds: 2, state: first });
            const firstBar = computeExpectedBars(first, {
              barCount: 1,
              getDriftBpm: indexBeatTempos(unchanged.beats),
            });
            const atMs = 100 + ((firstBar.endMs - 100) * percentOfBar) / 100;

            const rendering = await renderAudio({
              seconds: 3.17,
              state: first,
              updates: [{ atMs, load: true, state: second }],
            });

            const laterBars = computeExpectedBars(second, {
              barCount: 25,
              firstBar: 2,
              startMs: firstBar.endMs,
              getDriftBpm: indexBeatTempos(rendering.beats),
            });
            await expectClicks(rendering, [
              ...firstBar.clicks,
              ...laterBars.clicks,
            ]);
            expect(rendering.beats.at(-1)?.bar).toBeGreaterThan(2);
          },
        ),
        { numRuns: 8 },
      );
    },
  );
});
