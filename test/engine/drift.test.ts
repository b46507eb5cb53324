import fc from "fast-check";

import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { renderAudio } from "../../scripts/audio/renderAudio";
import type { BeatEvent } from "../../src/core/services/ClickEngine";
import { getDifferences } from "../../src/core/statistics";
import type { Drift } from "../../src/models/Drift";
import { FakeClickEngine } from "../standIns/FakeClickEngine";
import { createStateArbitrary } from "./support/arbitraries";

// modes.test.ts checks that the audio follows the tempos that these events report.
async function renderBeats(drift: Partial<Drift>, scenario: object = {}) {
  const state = { mode: "drift", drift };
  const { beats } = await renderAudio({
    seconds: 120,
    sampleRate: 8000,
    state,
    ...scenario,
  });
  return beats;
}

/** The amplitude, in BPM, of the tempo curve's component with the given period. */
function getAmplitude(beats: BeatEvent[], targetBpm: number, periodMs: number) {
  let real = 0;
  let imaginary = 0;
  let totalMs = 0;
  for (const { bpm, tMs } of beats) {
    const beatMs = 60_000 / bpm;
    const angle = (2 * Math.PI * tMs) / periodMs;
    real += (bpm - targetBpm) * beatMs * Math.cos(angle);
    imaginary += (bpm - targetBpm) * beatMs * Math.sin(angle);
    totalMs += beatMs;
  }
  return (2 * Math.hypot(real, imaginary)) / totalMs;
}

test("the tempo stays within the amount, and within 20 to 400", async () => {
  await fc.assert(
    fc.asyncProperty(
      createStateArbitrary("drift"),
      fc.nat(),
      async (state, driftSeed) => {
        const targetBpm = state.decimalBpm ? state.bpm : Math.round(state.bpm);
        const amount = state.drift!.amountPercent / 100;
        const tempos = (await renderBeats({}, { state, driftSeed })).map(
          ({ bpm }) => bpm,
        );
        expect(Math.min(...tempos)).toBeGreaterThanOrEqual(
          Math.max(20, targetBpm * (1 - amount)),
        );
        expect(Math.max(...tempos)).toBeLessThanOrEqual(
          Math.min(400, targetBpm * (1 + amount)),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test("the tempo uses most of the amount, in both directions", async () => {
  const tempos = (await renderBeats({ targetBpm: 100, amountPercent: 10 })).map(
    ({ bpm }) => bpm,
  );
  expect(Math.min(...tempos)).toBeLessThan(92);
  expect(Math.max(...tempos)).toBeGreaterThan(108);
});

test.each([
  { speed: "slow", periodMs: 20_000 },
  { speed: "med", periodMs: 10_000 },
  { speed: "fast", periodMs: 5000 },
] as const)(
  "the strongest sine of $speed has a period of $periodMs ms",
  async ({ speed, periodMs }) => {
    const beats = await renderBeats({ targetBpm: 200, speed });
    const periodsMs = Array.from(
      { length: 59 },
      (_, index) => 2000 + index * 1000,
    );
    const amplitudes = periodsMs.map((candidateMs) =>
      getAmplitude(beats, 200, candidateMs),
    );
    expect(periodsMs[amplitudes.indexOf(Math.max(...amplitudes))]).toBe(
      periodMs,
    );
  },
);

test("the tempo is smooth, also across changes of speed", async () => {
  const updates = Array.from({ length: 20 }, (_, index) => ({
    atMs: 5000 * index,
    state: { drift: { speed: index % 2 ? "slow" : "med" } },
  }));
  const beats = await renderBeats(
    { targetBpm: 300, amountPercent: 10 },
    { updates },
  );
  const steps = getDifferences(beats.map(({ bpm }) => bpm)).map(Math.abs);
  // A sine of 30 BPM and 10 s moves at most 4.2 BPM in the longest beat.
  expect(Math.max(...steps)).toBeLessThan(4.2);
});

test("a new amount applies on the next beat", async () => {
  const unchanged = await renderBeats({ amountPercent: 5 });
  const changed = await renderBeats(
    { amountPercent: 5 },
    { updates: [{ atMs: 200, state: { drift: { amountPercent: 15 } } }] },
  );
  expect(changed[1].bpm - 120).toBeCloseTo(3 * (unchanged[1].bpm - 120), 9);
});

test("without decimal BPM the target is rounded, but not the momentary tempo", async () => {
  const beats = await renderBeats({ targetBpm: 99.5 });
  expect(new Set(beats.map(({ driftTargetBpm }) => driftTargetBpm))).toEqual(
    new Set([100]),
  );
  expect(beats.filter(({ bpm }) => Number.isInteger(bpm * 10))).toEqual([]);
});

test("each run has new phases", async () => {
  const engine = new FakeClickEngine();
  for (let runIndex = 0; runIndex < 3; runIndex++) {
    await engine.start(parsePlaybackState({ mode: "drift" }));
    engine.advanceClock(200);
  }
  const firstTempos = engine.events.map(
    (event) => event.type === "beat" && event.bpm,
  );
  expect(new Set(firstTempos).size).toBe(3);
});
