import type { Meter } from "../../models/Meter";

export const COMMON_METERS: readonly Meter[] = [
  { meterNum: 2, meterDen: 4, grouping: null },
  { meterNum: 3, meterDen: 4, grouping: null },
  { meterNum: 4, meterDen: 4, grouping: null },
  { meterNum: 5, meterDen: 4, grouping: null },
  { meterNum: 6, meterDen: 8, grouping: [3, 3] },
  { meterNum: 7, meterDen: 8, grouping: null },
  { meterNum: 9, meterDen: 8, grouping: [3, 3, 3] },
  { meterNum: 12, meterDen: 8, grouping: [3, 3, 3, 3] },
];

export function formatMeter({
  meterNum,
  meterDen,
}: Omit<Meter, "grouping">): string {
  return `${meterNum}/${meterDen}`;
}
