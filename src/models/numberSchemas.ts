import * as v from "valibot";

import type { Range } from "./limits";

/** Returns the double nearest to a whole number of tenths, so it prints exactly. */
export function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function createRangeSchema({ min, max }: Range) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: Range) {
  return v.pipe(createRangeSchema(range), v.integer());
}

export function createTenthsSchema(range: Range) {
  return v.pipe(createRangeSchema(range), v.transform(roundToTenths));
}
