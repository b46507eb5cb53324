import { spacing } from "../../ui/spacing";

export const CARD_GAP = spacing.sm;
export const DRAG_HANDLE_WIDTH = 44;

/** Every row has the same height, so a row's index follows from its position. */
export interface ListGeometry {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
}

export interface Move {
  fromIndex: number;
  toIndex: number;
}

/** Returns how many rows the row at `index` shifts to open a gap for `move`. */
export function getRowShift(index: number, move: Move | null): number {
  if (move && index > move.fromIndex && index <= move.toIndex) {
    return -1;
  }
  return move && index < move.fromIndex && index >= move.toIndex ? 1 : 0;
}

/** The scroll offset that puts the row at `index` nearest to the viewport's middle. */
export function getCenteredOffset(
  index: number,
  { rowCount, rowHeight, viewportHeight }: ListGeometry,
): number {
  const rowCountAbove = Math.floor(
    (viewportHeight - rowHeight) / 2 / rowHeight,
  );
  const maxOffset = rowCount * rowHeight - viewportHeight;
  return Math.max(
    0,
    Math.min(maxOffset, (index - Math.max(0, rowCountAbove)) * rowHeight),
  );
}
