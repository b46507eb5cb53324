import { addTap, getTappedBpm } from "../../src/core/tempo/tapTempo";

test.each([
  ["one tap gives no tempo", [0], null],
  ["two taps give a tempo", [0, 500], 120],
  ["intervals are averaged", [0, 400, 1000], 120],
  [
    "the 8th tap back counts",
    [0, 1200, 1700, 2200, 2700, 3200, 3700, 4200],
    100,
  ],
  [
    "the 9th tap back does not",
    [0, 1200, 1700, 2200, 2700, 3200, 3700, 4200, 4700],
    120,
  ],
  ["a gap of exactly 2 s counts", [0, 2000], 30],
  ["a longer gap resets", [0, 500, 2501], null],
  ["a bounce is ignored", [0, 99, 500], 120],
])("%s", (_name, timesMs, expectedBpm) => {
  expect(getTappedBpm(timesMs.reduce(addTap, []))).toBe(expectedBpm);
});
