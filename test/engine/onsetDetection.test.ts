import fc from "fast-check";

import { computeExpectedBars } from "../../scripts/audio/expectedClicks";
import { getDifferences } from "../../src/core/statistics";
import { FakeClickEngine } from "../standIns/FakeClickEngine";
import { createStateArbitrary } from "./support/arbitraries";

test.each(["standard", "poly"] as const)(
  "FakeClickEngine detects onsets of %s, 51 ms or more apart, within 1 ms",
  async (mode) => {
    await fc.assert(
      fc.asyncProperty(
        createStateArbitrary(mode, { minBpm: 150, maxBeatCount: 5 }),
        async (state) => {
          const { clicks, endMs } = computeExpectedBars(state, { barCount: 2 });
          const expectedTimesMs = [
            ...new Set(
              clicks.filter(({ level }) => level).map(({ tMs }) => tMs),
            ),
          ];
          fc.pre(getDifferences(expectedTimesMs).every((gapMs) => gapMs >= 51));
          const engine = new FakeClickEngine();
          await engine.start(state);
          engine.advanceClock(endMs);

          const onsetTimesMs = engine
            .getOnsetTimesMs()
            .filter((timeMs) => timeMs < endMs);
          expect(onsetTimesMs).toEqual(
            expectedTimesMs.map((timeMs) => expect.closeTo(timeMs + 0.5, 0)),
          );
        },
      ),
      { numRuns: 60 },
    );
  },
);
