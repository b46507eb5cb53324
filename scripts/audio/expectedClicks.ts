/** The specification's formulas, independent of the core. Tests and benchmarks compare audio with them. */

import type {
  BeatEvent,
  PlaybackState,
} from "../../src/core/services/ClickEngine";
import type { Poly } from "../../src/models/Poly";
import { VOICES } from "../../src/models/Poly";
import type { Sound } from "../../src/models/Sound";

const LEAD_IN_MS = 100;

export type ClickLevel =
  | "strong"
  | "normal"
  | "insideGroup"
  | "subdivision"
  | "countIn"
  | "polyCountIn"
  | "polyStrong"
  | "polyNormal";

export interface ExpectedClick extends Pick<
  BeatEvent,
  "bar" | "beat" | "sub" | "accent" | "voice" | "bpm" | "tMs"
> {
  sound: Sound;
  /** Null if the click is silent. */
  level: ClickLevel | null;
}

export interface ExpectedBars {
  clicks: ExpectedClick[];
  endMs: number;
}

interface BarRange {
  barCount: number;
  firstBar?: number;
  startMs?: number;
  /** Drift's phases are random, so its tempos must come from the run itself. */
  getDriftBpm?: (bar: number, beat: number) => number;
}

function computeBarBpm(state: PlaybackState, barIndex: number): number {
  let { bpm } = state;
  if (state.mode === "trainer" && state.trainer) {
    const { startBpm, endBpm, step, barsPerStep } = state.trainer;
    const distance = Math.floor(barIndex / barsPerStep) * step;
    bpm =
      endBpm > startBpm
        ? Math.min(endBpm, startBpm + distance)
        : Math.max(endBpm, startBpm - distance);
  }
  const tenths = Math.round(bpm * 10);
  return state.decimalBpm ? tenths / 10 : Math.round(tenths / 10);
}

function computeMeterBar(
  state: PlaybackState,
  bar: number,
  startMs: number,
  getBpm: (beat: number) => number,
): ExpectedBars {
  const { sound } = state;
  const fractions = {
    quarter: [0],
    eighth: [0, 1 / 2],
    triplet: [0, 1 / 3, 2 / 3],
    sixteenth: [0, 1 / 4, 2 / 4, 3 / 4],
    swing: [0, state.swingPercent / 100],
  }[state.subdivision];

  const clicks: ExpectedClick[] = [];
  const isInsideGroup = state.grouping?.flatMap((length) =>
    Array.from({ length }, (_, index) => index > 0),
  );
  const cellsPerBeat = state.tempoUnit === "dotted" ? 3 : 1;
  let beatMs = startMs;
  for (const [index, accent] of state.accents.entries()) {
    const beat = index + 1;
    const bpm = getBpm(beat);
    const cellMs = 60_000 / bpm / cellsPerBeat;
    const normalLevel = isInsideGroup?.[index] ? "insideGroup" : "normal";
    const cellLevel = accent === "strong" ? accent : normalLevel;
    for (const [sub, fraction] of fractions.entries()) {
      const tMs = beatMs + fraction * cellMs;
      const level =
        accent === "silent" ? null : sub > 0 ? "subdivision" : cellLevel;
      clicks.push({
        bar,
        beat,
        sub,
        accent,
        voice: "a",
        bpm,
        tMs,
        sound,
        level,
      });
    }
    beatMs += cellMs;
  }
  return { clicks, endMs: beatMs };
}

function computePolyCycle(
  poly: Poly,
  bar: number,
  startMs: number,
  bpm: number,
): ExpectedBars {
  const cycleMs = (poly.a * 60_000) / bpm;
  const clicks = VOICES.flatMap((voice) =>
    Array.from({ length: poly[voice] }, (_, index): ExpectedClick => ({
      bar,
      beat: index + 1,
      sub: 0,
      accent: index === 0 ? "strong" : "normal",
      voice,
      bpm,
      tMs: startMs + cycleMs * (index / poly[voice]),
      sound: voice === "a" ? poly.soundA : poly.soundB,
      level: index === 0 ? "polyStrong" : "polyNormal",
    })),
  );
  return {
    clicks: clicks.sort((a, b) => a.tMs - b.tMs),
    endMs: startMs + cycleMs,
  };
}

export function computeExpectedBars(
  state: PlaybackState,
  { barCount, firstBar = 1, startMs = LEAD_IN_MS, getDriftBpm }: BarRange,
): ExpectedBars {
  const clicks: ExpectedClick[] = [];
  let endMs = startMs;
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const bar = firstBar + barIndex;
    const bpm = computeBarBpm(state, barIndex);
    const getBpm = (beat: number) =>
      state.mode === "drift" && getDriftBpm ? getDriftBpm(bar, beat) : bpm;
    const expectedBar =
      state.mode === "poly" && state.poly
        ? computePolyCycle(state.poly, bar, endMs, bpm)
        : computeMeterBar(state, bar, endMs, getBpm);
    clicks.push(...expectedBar.clicks);
    endMs = expectedBar.endMs;
  }
  return { clicks, endMs };
}

/** Returns a `getDriftBpm` that reads the tempos that a run reported. */
export function indexBeatTempos(
  beats: readonly BeatEvent[],
): (bar: number, beat: number) => number {
  const tempos = new Map(
    beats.map(({ bar, beat, bpm }) => [`${bar}:${beat}`, bpm]),
  );
  return (bar, beat) => tempos.get(`${bar}:${beat}`) ?? NaN;
}
