/**
 * Splits a bar into the fewest, similarly long rows of beat indexes. A row ends
 * at a group start when that costs no extra row.
 */
export function splitIntoRows(
  beatCount: number,
  groupStartIndexes: readonly number[],
  maxRowLength: number,
): number[][] {
  const beatIndexes = Array.from({ length: beatCount }, (_, index) => index);
  const rows: number[][] = [];
  let start = 0;
  while (start < beatCount) {
    const remainingRowCount = Math.ceil((beatCount - start) / maxRowLength);
    const evenEnd = start + Math.ceil((beatCount - start) / remainingRowCount);
    const minEnd = beatCount - (remainingRowCount - 1) * maxRowLength;
    const [end = evenEnd] = groupStartIndexes
      .filter((index) => index >= minEnd && index <= start + maxRowLength)
      .sort((a, b) => Math.abs(a - evenEnd) - Math.abs(b - evenEnd));
    rows.push(beatIndexes.slice(start, end));
    start = end;
  }
  return rows;
}
