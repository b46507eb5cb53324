import {
  fitLine,
  type FittedLine,
  getDifferences,
  getMean,
  getPercentile,
  type Line,
  type Point,
} from "../statistics";
import { MS_PER_MINUTE } from "./bpm";

/** A tap further than either of these from a beat is an outlier. */
const MAX_ERROR_MS = 100;
const MAX_ERROR_BEATS = 0.25;

/** Candidate lines join this many of the first taps to as many of the last. */
const END_TAP_COUNT = 3;

/** By how many beats slips can make the median interval miscount. */
const MIN_COUNT_UNCERTAINTY = 2;
const RELATIVE_COUNT_UNCERTAINTY = 0.005;

export interface BeatFit {
  /** Unrounded. */
  bpm: number;
  /** The 95% margin of `bpm`. Null while it rests on two taps. */
  marginBpm: number | null;
  /** The root mean square of the taps' errors. */
  tapErrorMs: number;
  /** The time of the fitted beat nearest to the first tap. */
  firstBeatMs: number;
}

function getMaxTapErrorMs(beatMs: number): number {
  return Math.min(MAX_ERROR_MS, MAX_ERROR_BEATS * beatMs);
}

/** `line` maps a beat's index to its time. */
function getBeatIndex(timeMs: number, { slope, intercept }: Line): number {
  return Math.round((timeMs - intercept) / slope);
}

function getTapErrorMs(timeMs: number, line: Line): number {
  return Math.abs(
    timeMs - line.intercept - line.slope * getBeatIndex(timeMs, line),
  );
}

function estimateBeatMs(tapTimesMs: readonly number[]): number {
  const intervalsMs = getDifferences(tapTimesMs);
  // The upper median, because a stray tap adds two short intervals.
  const medianMs = getPercentile(intervalsMs, 51);
  const beatCounts = intervalsMs.map((intervalMs) =>
    Math.round(intervalMs / medianMs),
  );
  return getMean(intervalsMs) / getMean(beatCounts);
}

/** Returns a line through two taps for each number of beats that could lie between them. */
function listLines(startMs: number, endMs: number, beatMs: number): Line[] {
  const estimate = (endMs - startMs) / beatMs;
  const uncertainty =
    MIN_COUNT_UNCERTAINTY + RELATIVE_COUNT_UNCERTAINTY * estimate;
  const lines: Line[] = [];
  const minCount = Math.max(1, Math.round(estimate - uncertainty));
  for (
    let count = minCount;
    count <= Math.round(estimate + uncertainty);
    count++
  ) {
    lines.push({ slope: (endMs - startMs) / count, intercept: startMs });
  }
  return lines;
}

/** The squared error, in which an outlier and a beat without a tap each cost 1. */
function getCost(
  tapTimesMs: readonly number[],
  line: Line,
  maxErrorMs: number,
): number {
  let cost = 0;
  let previousIndex: number | undefined;
  for (const timeMs of tapTimesMs) {
    const index = getBeatIndex(timeMs, line);
    const error = Math.min(1, getTapErrorMs(timeMs, line) / maxErrorMs);
    const beatCount = index - (previousIndex ?? index - 1);
    cost += beatCount === 0 ? 1 : error * error + beatCount - 1;
    previousIndex = index;
  }
  return cost;
}

function findBestLine(tapTimesMs: readonly number[]): Line {
  const beatMs = estimateBeatMs(tapTimesMs);
  const maxErrorMs = getMaxTapErrorMs(beatMs);
  const endTimesMs = tapTimesMs.slice(-END_TAP_COUNT);
  return tapTimesMs
    .slice(0, END_TAP_COUNT)
    .flatMap((startMs) =>
      endTimesMs
        .filter((endMs) => endMs > startMs)
        .flatMap((endMs) => listLines(startMs, endMs, beatMs)),
    )
    .map((line) => ({
      line,
      cost: getCost(tapTimesMs, line, maxErrorMs),
    }))
    .reduce((best, candidate) =>
      candidate.cost < best.cost ? candidate : best,
    ).line;
}

/** Fits the nearest tap to each beat of `line`, without outliers. */
function refineLine(tapTimesMs: readonly number[], line: Line): FittedLine {
  const inliers = new Map<number, Point & { errorMs: number }>();
  for (const y of tapTimesMs) {
    const x = getBeatIndex(y, line);
    const errorMs = getTapErrorMs(y, line);
    if (errorMs < (inliers.get(x)?.errorMs ?? getMaxTapErrorMs(line.slope))) {
      inliers.set(x, { x, y, errorMs });
    }
  }
  return inliers.size < 2
    ? { ...line, rmsError: 0, slopeMargin: null }
    : fitLine([...inliers.values()]);
}

/** Fits one steady beat to ascending tap times, ignoring missed and stray taps. */
export function fitBeat(tapTimesMs: readonly number[]): BeatFit | null {
  const [firstTapMs, secondTapMs] = tapTimesMs;
  if (firstTapMs === undefined || secondTapMs === undefined) {
    return null;
  }
  // The candidate rests on two taps, so the first pass can misjudge an outlier.
  const line = refineLine(
    tapTimesMs,
    refineLine(tapTimesMs, findBestLine(tapTimesMs)),
  );
  const { slope, intercept, slopeMargin } = line;
  const bpm = MS_PER_MINUTE / slope;
  return {
    bpm,
    marginBpm: slopeMargin === null ? null : (bpm * slopeMargin) / slope,
    tapErrorMs: line.rmsError,
    firstBeatMs: intercept + slope * getBeatIndex(firstTapMs, line),
  };
}
