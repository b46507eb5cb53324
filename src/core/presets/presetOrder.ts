import type { Preset } from "../../models/Preset";

export function insertPreset(
  presets: readonly Preset[],
  preset: Preset,
  index: number,
): Preset[] {
  return [...presets.slice(0, index), preset, ...presets.slice(index)];
}

export function removePreset(presets: readonly Preset[], id: string): Preset[] {
  return presets.filter((preset) => preset.id !== id);
}

/** The ids of the presets on either side of one that was deleted. */
export interface Neighbours {
  previousId?: string;
  nextId?: string;
}

/** Inserts `preset` after its previous neighbour, or else before its next one. */
export function restorePreset(
  presets: readonly Preset[],
  preset: Preset,
  { previousId, nextId }: Neighbours,
): Preset[] {
  const findIndex = (id?: string) =>
    presets.findIndex((other) => other.id === id);
  const index =
    previousId === undefined ? findIndex(nextId) : findIndex(previousId) + 1;
  return insertPreset(presets, preset, Math.max(0, index));
}

/** Wraps around. With no current preset (-1), next is the first and previous the last. */
export function getAdjacentPreset(
  presets: readonly Preset[],
  currentIndex: number,
  direction: 1 | -1,
): Preset | undefined {
  if (currentIndex === -1) {
    return presets.at(direction === 1 ? 0 : -1);
  }
  return presets.at((currentIndex + direction) % presets.length);
}
