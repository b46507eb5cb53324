import type { Meter } from "../../models/Meter";

export type TimeSignature = Pick<Meter, "meterNum" | "meterDen">;

export const COMMON_METERS: readonly TimeSignature[] = [
  { meterNum: 2, meterDen: 4 },
  { meterNum: 3, meterDen: 4 },
  { meterNum: 4, meterDen: 4 },
  { meterNum: 5, meterDen: 4 },
  { meterNum: 6, meterDen: 8 },
  { meterNum: 7, meterDen: 8 },
  { meterNum: 9, meterDen: 8 },
  { meterNum: 12, meterDen: 8 },
];

/** By `meterNum`. */
export const COMMON_GROUPINGS: Record<number, readonly string[]> = {
  5: ["3+2", "2+3"],
  6: ["3+3"],
  7: ["2+2+3", "3+2+2", "2+3+2"],
  8: ["3+3+2"],
  9: ["3+3+3", "2+2+2+3"],
  12: ["3+3+3+3"],
};

export function formatMeter({ meterNum, meterDen }: TimeSignature): string {
  return `${meterNum}/${meterDen}`;
}
