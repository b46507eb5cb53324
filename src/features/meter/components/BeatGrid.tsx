import type { ComponentType } from "react";
import { StyleSheet, View } from "react-native";

import { splitIntoRows } from "../../../core/meter/beatRows";
import { getGroupStartIndexes } from "../../../core/meter/grouping";
import type { Accent } from "../../../models/Meter";
import { sizes, spacing } from "../../../ui/spacing";
import { useLayoutSize } from "../../../ui/useLayoutSize";
import { type Beat, BEAT_MARGIN } from "./BeatShape";

const MIN_CELL_WIDTH = 44;
const GROUP_GAP = spacing.sm;

interface BeatGridProps {
  accents: readonly Accent[];
  grouping: readonly number[] | null;
  /** Applies while the bar fits in one row. */
  cellHeight: number;
  Cell: ComponentType<Beat>;
}

/** Returns the longest rows in which every cell, group gaps included, is wide enough to tap. */
function layOutRows(
  beatCount: number,
  groupStartIndexes: number[],
  width: number,
) {
  function getCellWidth(row: number[]) {
    const groupGapCount = row
      .slice(1)
      .filter((index) => groupStartIndexes.includes(index)).length;
    return (width - groupGapCount * GROUP_GAP) / row.length;
  }

  for (let maxRowLength = beatCount; ; maxRowLength--) {
    const rows = splitIntoRows(beatCount, groupStartIndexes, maxRowLength);
    const cellWidth = Math.min(...rows.map(getCellWidth));
    if (cellWidth >= MIN_CELL_WIDTH || maxRowLength === 1) {
      return { rows, cellWidth };
    }
  }
}

export function BeatGrid({
  accents,
  grouping,
  cellHeight,
  Cell,
}: BeatGridProps) {
  const [size, handleLayout] = useLayoutSize();
  const groupStartIndexes = getGroupStartIndexes(grouping);
  const { rows, cellWidth } = layOutRows(
    accents.length,
    groupStartIndexes,
    size?.width ?? sizes.maxContentWidth,
  );
  const cellSize = {
    width: cellWidth,
    height: rows.length === 1 ? cellHeight : sizes.touchTarget,
  };
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((index, columnIndex) => {
            const startsGroup = groupStartIndexes.includes(index);
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  cellSize,
                  startsGroup && columnIndex > 0 && styles.groupStart,
                ]}
              >
                <Cell
                  index={index}
                  accent={accents[index] ?? "normal"}
                  startsGroup={startsGroup}
                />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -BEAT_MARGIN },
  row: { flexDirection: "row" },
  cell: { flexShrink: 1 },
  groupStart: { marginStart: GROUP_GAP },
});
