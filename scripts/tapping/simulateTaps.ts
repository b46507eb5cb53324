import { randomLcg, randomNormal } from "d3-random";

import { addMatchTap, type MatchTap } from "../../src/core/tempo/tempoMatch";

const ERROR_DEVIATION_MS = 20;
const MISS_PROBABILITY = 0.05;
const STRAY_PROBABILITY = 0.02;
const CLEAN_BEAT_COUNT = 4;

/** Returns a seeded function that taps, with human error, along with a beat that starts at 0 ms. */
export function createTapSimulator(seed: number) {
  const drawFraction = randomLcg(seed);
  const drawErrorMs = randomNormal.source(drawFraction)(0, ERROR_DEVIATION_MS);

  return function simulateTaps(bpm: number, beatCount: number): number[] {
    const beatMs = 60_000 / bpm;
    const timesMs: number[] = [];
    for (let index = 0; index < beatCount; index++) {
      const canSlip = index >= CLEAN_BEAT_COUNT;
      if (!canSlip || drawFraction() >= MISS_PROBABILITY) {
        timesMs.push(index * beatMs + drawErrorMs());
      }
      if (canSlip && drawFraction() < STRAY_PROBABILITY) {
        timesMs.push((index + drawFraction()) * beatMs);
      }
    }
    return timesMs.sort((a, b) => a - b);
  };
}

/** Enters the taps one by one, as the screen does, and returns the current run. */
export function replayTaps(timesMs: readonly number[]): readonly MatchTap[] {
  return timesMs.reduce(addMatchTap, []);
}
