import { BPM_RANGE, clampToRange } from "../../models/limits";
import { roundToTenths } from "../../models/numberSchemas";
import { parseTenths } from "../input/parseNumber";
import type { ParseResult } from "../input/ParseResult";

export const MS_PER_MINUTE = 60_000;

export function getBpmStep(decimalBpm: boolean): number {
  return decimalBpm ? 0.1 : 1;
}

/** Returns the nearest playable tempo. Halves round up. */
export function quantizeBpm(bpm: number, decimalBpm: boolean): number {
  const rounded = decimalBpm ? roundToTenths(bpm) : Math.round(bpm);
  return clampToRange(rounded, BPM_RANGE);
}

export function parseBpm(text: string): ParseResult<number> {
  return parseTenths(text, BPM_RANGE);
}

/** A fraction always shows. `padTenths` also gives whole numbers their ".0". */
export function formatBpm(bpm: number, { padTenths = false } = {}): string {
  const rounded = roundToTenths(bpm);
  return padTenths ? rounded.toFixed(1) : String(rounded);
}
