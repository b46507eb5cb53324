import { isInRange, type Range } from "../../models/limits";
import { normalizeInput } from "./normalizeInput";
import { acceptInput, type ParseResult, rejectInput } from "./ParseResult";

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** "92.50" passes. "1.200" does not, because it may mean 1,200. */
const TENTHS_PATTERN = /^[^.]*(\.\d?0?)?$/;

/** Accepts a dot or a comma, surrounding spaces and full-width digits. */
export function parseTenths(text: string, range: Range): ParseResult<number> {
  const normalized = normalizeInput(text).replaceAll(",", ".");
  if (normalized === "") {
    return rejectInput(`Enter a number from ${range.min} to ${range.max}`);
  }
  if (normalized.split(".").length > 2) {
    return rejectInput("Use one decimal point at most");
  }
  if (!NUMBER_PATTERN.test(normalized)) {
    return rejectInput("Use only the digits 0 to 9");
  }
  if (!TENTHS_PATTERN.test(normalized)) {
    return rejectInput("Use one decimal place at most");
  }
  const value = Number(normalized);
  return isInRange(value, range)
    ? acceptInput(value)
    : rejectInput(`Must be from ${range.min} to ${range.max}`);
}

export function parseInteger(text: string, range: Range): ParseResult<number> {
  const result = parseTenths(text, range);
  return result.isValid && !Number.isInteger(result.value)
    ? rejectInput("Use a whole number")
    : result;
}
