import { BEATS_PER_BAR_RANGE } from "../../models/limits";
import { sumGroups } from "../../models/Meter";
import { normalizeInput } from "../input/normalizeInput";
import {
  acceptInput,
  type ParseResult,
  rejectInput,
} from "../input/ParseResult";

/** Group sizes are separated by plus signs, commas or spaces. Blank text means no grouping. */
export function parseGrouping(
  text: string,
  beatCount: number,
): ParseResult<number[] | null> {
  const normalized = normalizeInput(text);
  if (normalized === "") {
    return acceptInput(null);
  }
  const sizeTexts = normalized.match(/\d+/g);
  if (!sizeTexts || /[^\d\s+,]/.test(normalized)) {
    return rejectInput("Use whole numbers joined by +, such as 2+2+3");
  }
  const grouping = sizeTexts.map(Number);
  if (grouping.includes(0)) {
    return rejectInput("Each group needs at least one beat");
  }
  const groupedBeatCount = sumGroups(grouping);
  const { max } = BEATS_PER_BAR_RANGE;
  const total = groupedBeatCount > max ? `more than ${max}` : groupedBeatCount;
  return groupedBeatCount === beatCount
    ? acceptInput(grouping)
    : rejectInput(`Groups add up to ${total}, not ${beatCount}`);
}

export function formatGrouping(grouping: readonly number[] | null): string {
  return grouping?.join("+") ?? "";
}

export function getGroupStartIndexes(
  grouping: readonly number[] | null,
): number[] {
  return grouping?.map((_, index) => sumGroups(grouping.slice(0, index))) ?? [];
}

/** True for a cell that follows the first of its group. */
export function isInsideGroup(
  grouping: readonly number[] | null,
  cellIndex: number,
): boolean {
  return (
    grouping !== null && !getGroupStartIndexes(grouping).includes(cellIndex)
  );
}
