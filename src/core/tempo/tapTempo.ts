import { MS_PER_MINUTE } from "./bpm";

const MAX_TAP_COUNT = 8;
export const DEBOUNCE_MS = 100;
const RESET_TIMEOUT_MS = 2000;

/** Returns `tapTimesMs` itself if the tap is a bounce. */
export function addTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): readonly number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs > RESET_TIMEOUT_MS || intervalMs < 0) {
    return [timeMs];
  }
  if (intervalMs < DEBOUNCE_MS) {
    return tapTimesMs;
  }
  return [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the unrounded tempo of the mean interval, or null before the second tap. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return (MS_PER_MINUTE * intervalCount) / durationMs;
}
