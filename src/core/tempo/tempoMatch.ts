import { BPM_RANGE } from "../../models/limits";
import type { BeatAnchor } from "../services/ClickEngine";
import { getDifferences, getMean } from "../statistics";
import { MS_PER_MINUTE, quantizeBpm } from "./bpm";
import { type BeatFit, fitBeat } from "./fitBeat";
import { DEBOUNCE_MS } from "./tapTempo";

const MAX_PAUSE_BEAT_COUNT = 8;
/** A slip can distort the fit of fewer taps. */
const MIN_RELIABLE_TAP_COUNT = 8;
const MAX_SLOWEST_INTERVAL_MS = (1.1 * MS_PER_MINUTE) / BPM_RANGE.min;

/** A large change of tempo shows in few taps, and a small one needs more. */
const STEADY_TAP_COUNT = 5;
const NEW_TEMPO_TAP_COUNTS = [STEADY_TAP_COUNT, 12];
const MIN_CHANGE_STANDARD_ERRORS = 7;
const MIN_TAP_ERROR_MS = 20;
const STEADY_TOLERANCE = 0.2;

/** The largest error of rounding to tenths. */
const ROUNDING_MARGIN_BPM = 0.05;

export interface MatchTap {
  timeMs: number;
  /** The fit of the run up to this tap. Null for the first. */
  fit: BeatFit | null;
}

function getTimesMs(taps: readonly MatchTap[]): number[] {
  return taps.map(({ timeMs }) => timeMs);
}

function appendTap(taps: readonly MatchTap[], timeMs: number): MatchTap[] {
  return [...taps, { timeMs, fit: fitBeat([...getTimesMs(taps), timeMs]) }];
}

export function getRunFit(taps: readonly MatchTap[]): BeatFit | null {
  return taps.at(-1)?.fit ?? null;
}

function getMaxIntervalMs(taps: readonly MatchTap[]): number {
  const fit = getRunFit(taps);
  const pauseMs = fit ? (MAX_PAUSE_BEAT_COUNT * MS_PER_MINUTE) / fit.bpm : 0;
  return taps.length < MIN_RELIABLE_TAP_COUNT
    ? Math.max(pauseMs, MAX_SLOWEST_INTERVAL_MS)
    : pauseMs;
}

function isSteady(tapTimesMs: readonly number[]): boolean {
  const intervalsMs = getDifferences(tapTimesMs);
  const meanMs = getMean(intervalsMs);
  return intervalsMs.every(
    (intervalMs) => Math.abs(intervalMs / meanMs - 1) <= STEADY_TOLERANCE,
  );
}

/** The standard error of a fitted beat's duration, for each millisecond of tap error. */
function getErrorRatio(tapCount: number): number {
  return Math.sqrt(12 / (tapCount ** 3 - tapCount));
}

function hasTempoChanged(
  taps: readonly MatchTap[],
  latestTapCount: number,
): boolean {
  const earlierTaps = taps.slice(0, -latestTapCount);
  const before = getRunFit(earlierTaps);
  const after = fitBeat(getTimesMs(taps.slice(-latestTapCount)));
  if (!before || !after || earlierTaps.length < MIN_RELIABLE_TAP_COUNT) {
    return false;
  }
  const standardErrorMs =
    Math.max(MIN_TAP_ERROR_MS, before.tapErrorMs, after.tapErrorMs) *
    Math.hypot(
      getErrorRatio(earlierTaps.length),
      getErrorRatio(latestTapCount),
    );
  const changeMs = Math.abs(
    MS_PER_MINUTE / after.bpm - MS_PER_MINUTE / before.bpm,
  );
  return changeMs > MIN_CHANGE_STANDARD_ERRORS * standardErrorMs;
}

/** Returns the taps of the run that `timeMs` continues or begins. */
export function addMatchTap(
  taps: readonly MatchTap[],
  timeMs: number,
): readonly MatchTap[] {
  const intervalMs = timeMs - (taps.at(-1)?.timeMs ?? -Infinity);
  if (intervalMs < DEBOUNCE_MS) {
    return taps;
  }
  if (intervalMs > getMaxIntervalMs(taps)) {
    return appendTap([], timeMs);
  }
  const allTaps = appendTap(taps, timeMs);
  const latestTimesMs = getTimesMs(allTaps.slice(-STEADY_TAP_COUNT));
  const isNewTempo =
    isSteady(latestTimesMs) &&
    NEW_TEMPO_TAP_COUNTS.some((tapCount) => hasTempoChanged(allTaps, tapCount));
  return isNewTempo ? latestTimesMs.reduce(appendTap, []) : allTaps;
}

export function getNearestBeat(
  { bpm, firstBeatMs }: BeatFit,
  timeMs: number,
): BeatAnchor {
  const beatMs = MS_PER_MINUTE / bpm;
  const beatIndex = Math.round((timeMs - firstBeatMs) / beatMs);
  return { beatIndex, uptimeMs: firstBeatMs + beatIndex * beatMs };
}

/** The playable tempo, with a margin in whole tenths that includes the rounding. */
export function roundFit({
  bpm,
  marginBpm,
}: BeatFit): Pick<BeatFit, "bpm" | "marginBpm"> {
  const playableBpm = quantizeBpm(bpm, true);
  const roundingBpm = Math.max(
    ROUNDING_MARGIN_BPM,
    Math.abs(bpm - playableBpm),
  );
  return {
    bpm: playableBpm,
    marginBpm:
      marginBpm === null
        ? null
        : Math.ceil(10 * Math.hypot(marginBpm, roundingBpm)) / 10,
  };
}
