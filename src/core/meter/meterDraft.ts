import {
  createCompoundGrouping,
  isCompound,
  type Meter,
} from "../../models/Meter";
import { acceptInput, type ParseResult } from "../input/ParseResult";
import { formatGrouping, parseGrouping } from "./grouping";
import type { TimeSignature } from "./meters";

/** The Meter editor's unsaved values. */
export interface MeterDraft extends Omit<Meter, "grouping"> {
  groupingText: string;
  isGroupingTyped: boolean;
}

export function createMeterDraft({ grouping, ...meter }: Meter): MeterDraft {
  return {
    ...meter,
    groupingText: formatGrouping(grouping),
    isGroupingTyped: false,
  };
}

export function parseMeterDraft({
  meterNum,
  meterDen,
  groupingText,
  tempoUnit,
}: MeterDraft): ParseResult<Meter> {
  const grouping = parseGrouping(groupingText, meterNum);
  if (!grouping.isValid) {
    return grouping;
  }
  return acceptInput({
    meterNum,
    meterDen,
    grouping: grouping.value,
    tempoUnit: isCompound(grouping.value) ? tempoUnit : "cell",
  });
}

/** Clears a grouping that no longer fits, unless the user typed it. */
export function setMeterNum(draft: MeterDraft, meterNum: number): MeterDraft {
  const keepsGrouping =
    draft.isGroupingTyped ||
    parseGrouping(draft.groupingText, meterNum).isValid;
  return {
    ...draft,
    meterNum,
    groupingText: keepsGrouping ? draft.groupingText : "",
  };
}

/** 6/8, 9/8 and 12/8 start in groups of three. */
export function selectCommonMeter(
  draft: MeterDraft,
  { meterNum, meterDen }: TimeSignature,
): MeterDraft {
  if (meterNum === draft.meterNum && meterDen === draft.meterDen) {
    return draft;
  }
  const grouping = meterDen === 8 ? createCompoundGrouping(meterNum) : null;
  return grouping
    ? createMeterDraft({
        meterNum,
        meterDen,
        grouping,
        tempoUnit: draft.tempoUnit,
      })
    : { ...setMeterNum(draft, meterNum), meterDen };
}
