import type { Meter, NoteValue, Subdivision } from "../../models/Meter";

const QUARTER_NOTE = 4;

/** By the number of such notes in a whole note. */
const NOTE_NAMES: Record<number, string> = {
  2: "half",
  4: "quarter",
  8: "eighth",
  16: "sixteenth",
  32: "thirty-second",
  64: "sixty-fourth",
};

/** A triplet is written with the notes of a pair. */
const WRITTEN_DIVISORS: Record<Subdivision, number> = {
  quarter: 1,
  eighth: 2,
  triplet: 2,
  sixteenth: 4,
  swing: 2,
};

export function getNoteName(noteValue: number): string {
  return NOTE_NAMES[noteValue] ?? `1/${noteValue}`;
}

export function getWrittenNoteValue(
  subdivision: Subdivision,
  meterDen: NoteValue,
): number {
  return meterDen * WRITTEN_DIVISORS[subdivision];
}

/** Names the note that sounds, so the stored "quarter" is "eighth" in 6/8. */
export function getSubdivisionName(
  subdivision: Subdivision,
  meterDen: NoteValue,
): string {
  return subdivision === "triplet" || subdivision === "swing"
    ? subdivision
    : getNoteName(getWrittenNoteValue(subdivision, meterDen));
}

type CountedNote = Pick<Meter, "meterDen" | "tempoUnit">;

/** For example "eighths" or "dotted quarters". */
export function getTempoUnitName({ meterDen, tempoUnit }: CountedNote): string {
  const isDotted = tempoUnit === "dotted";
  const noteValue = isDotted ? meterDen / 2 : meterDen;
  const plural =
    { 1: "whole notes", 2: "halves" }[noteValue] ??
    `${getNoteName(noteValue)}s`;
  return isDotted ? `dotted ${plural}` : plural;
}

export function countsQuarters({ meterDen, tempoUnit }: CountedNote): boolean {
  return meterDen === QUARTER_NOTE && tempoUnit === "cell";
}
