import fc from "fast-check";

import { measureTempoMatch } from "../../scripts/bench/tempoMatch";
import {
  createTapSimulator,
  replayTaps,
} from "../../scripts/tapping/simulateTaps";
import { fitBeat } from "../../src/core/tempo/fitBeat";
import {
  getNearestBeat,
  getRunFit,
  roundFit,
} from "../../src/core/tempo/tempoMatch";

function createExactTaps(bpm: number, length: number, startMs = 0) {
  return Array.from({ length }, (_, index) => startMs + (index * 60_000) / bpm);
}

function matchTaps(timesMs: number[]) {
  return getRunFit(replayTaps(timesMs))!;
}

test.each([...measureTempoMatch(100, 1)])(
  "$name meets its target",
  ({ value, min = 0, max = 100 }) => {
    expect(value).toBeGreaterThanOrEqual(min);
    expect(value).toBeLessThanOrEqual(max);
  },
);

test.each(["missed", "stray", "late"])(
  "a %s tap among the first four is recovered from within eight more",
  (slip) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 40, max: 180 }),
        fc.integer({ min: 1, max: 3 }),
        fc.integer({ min: 35, max: 65 }),
        (bpm, index, percentOfBeat) => {
          const timesMs = createExactTaps(bpm, 13);
          const offBeatMs = timesMs[index] + (600 * percentOfBeat) / bpm;
          const replacements = {
            missed: [],
            stray: [timesMs[index], offBeatMs],
            late: [offBeatMs],
          };
          timesMs.splice(index, 1, ...replacements[slip]);
          expect(matchTaps(timesMs.slice(0, 12))).toMatchObject({
            bpm: expect.closeTo(bpm),
            firstBeatMs: expect.closeTo(0),
          });
        },
      ),
    );
  },
);

test.each([20, 127.3, 400])("exact taps at %d BPM give that tempo", (bpm) => {
  expect(roundFit(matchTaps(createExactTaps(bpm, 16)))).toEqual({
    bpm,
    marginBpm: 0.1,
  });
});

test("tapping through a whole song keeps the count of the beats", () => {
  const fit = fitBeat(createTapSimulator(1)(127.3, 500))!;
  expect(getNearestBeat(fit, (500 * 60_000) / 127.3).beatIndex).toBe(500);
});

test.each([
  { pauseBeatCount: 8, expectedTapCount: 11 },
  { pauseBeatCount: 9, expectedTapCount: 1 },
])(
  "after a pause of $pauseBeatCount beats the run has $expectedTapCount taps",
  ({ pauseBeatCount, expectedTapCount }) => {
    const timesMs = [...createExactTaps(120, 10), 4500 + pauseBeatCount * 500];
    expect(replayTaps(timesMs)).toHaveLength(expectedTapCount);
  },
);

test.each([60, 100, 114, 127.3, 180, 240])(
  "a new tempo of %d after 120 starts afresh",
  (bpm) => {
    const timesMs = [
      ...createExactTaps(120, 32),
      ...createExactTaps(bpm, 14, 16_000),
    ];
    expect(matchTaps(timesMs).bpm).toBeCloseTo(bpm);
  },
);

test("a bounce is ignored", () => {
  expect(replayTaps([0, 30, 500]).map(({ timeMs }) => timeMs)).toEqual([
    0, 500,
  ]);
});

test("any taps give a playable tempo and a finite anchor", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 100, max: 3000 }), {
        minLength: 2,
        maxLength: 30,
      }),
      (intervalsMs) => {
        let timeMs = 0;
        const fit = fitBeat(
          intervalsMs.map((intervalMs) => (timeMs += intervalMs)),
        )!;
        expect(roundFit(fit).bpm).toBeGreaterThanOrEqual(20);
        expect(roundFit(fit).bpm).toBeLessThanOrEqual(400);
        expect(getNearestBeat(fit, timeMs).beatIndex).toBeGreaterThanOrEqual(0);
      },
    ),
  );
});
