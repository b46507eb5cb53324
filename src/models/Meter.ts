export const ACCENTS = ["strong", "normal", "silent"] as const;
export const NOTE_VALUES = [2, 4, 8, 16] as const;
export const TEMPO_UNITS = ["cell", "dotted"] as const;
export const SUBDIVISIONS = [
  "quarter",
  "eighth",
  "triplet",
  "sixteenth",
  "swing",
] as const;

export type Accent = (typeof ACCENTS)[number];
export type NoteValue = (typeof NOTE_VALUES)[number];
export type TempoUnit = (typeof TEMPO_UNITS)[number];
export type Subdivision = (typeof SUBDIVISIONS)[number];

export interface Meter {
  meterNum: number;
  meterDen: NoteValue;
  grouping: number[] | null;
  /** What the tempo counts. Only a compound meter can count dotted notes. */
  tempoUnit: TempoUnit;
}

const COMPOUND_GROUP_SIZE = 3;

export function isCompound(grouping: readonly number[] | null): boolean {
  return grouping?.every((size) => size === COMPOUND_GROUP_SIZE) ?? false;
}

/** Returns null unless `cellCount` divides into groups of three. */
export function createCompoundGrouping(cellCount: number): number[] | null {
  const length = cellCount / COMPOUND_GROUP_SIZE;
  return Number.isInteger(length)
    ? Array.from({ length }, () => COMPOUND_GROUP_SIZE)
    : null;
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
