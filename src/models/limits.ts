/** Both ends are inclusive. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

export const BPM_RANGE: Range = { min: 20, max: 400 };
export const BEATS_PER_BAR_RANGE: Range = { min: 1, max: 32 };
export const SWING_PERCENT_RANGE: Range = { min: 50, max: 75 };
export const VOLUME_PERCENT_RANGE: Range = { min: 0, max: 100 };
export const TRAINER_STEP_RANGE: Range = { min: 0.1, max: 50 };
export const BARS_PER_STEP_RANGE: Range = { min: 1, max: 64 };
export const PULSE_COUNT_RANGE: Range = { min: 1, max: 16 };
export const DRIFT_PERCENT_RANGE: Range = { min: 1, max: 15 };
export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_PRESET_COUNT = 1000;

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
