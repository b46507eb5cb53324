export const ACCENTS = ["strong", "normal", "silent"] as const;
export const NOTE_VALUES = [2, 4, 8, 16] as const;
export const SUBDIVISIONS = [
  "quarter",
  "eighth",
  "triplet",
  "sixteenth",
  "swing",
] as const;

export type Accent = (typeof ACCENTS)[number];
export type NoteValue = (typeof NOTE_VALUES)[number];
export type Subdivision = (typeof SUBDIVISIONS)[number];

export interface Meter {
  meterNum: number;
  meterDen: NoteValue;
  grouping: number[] | null;
}

/** Keeps existing accents. A new beat is normal, or strong if it is beat 1. */
export function resizeAccents(
  accents: readonly Accent[],
  beatCount: number,
): Accent[] {
  return Array.from(
    { length: beatCount },
    (_, index) => accents[index] ?? (index === 0 ? "strong" : "normal"),
  );
}

export function sumGroups(grouping: readonly number[]): number {
  return grouping.reduce((sum, groupSize) => sum + groupSize, 0);
}
