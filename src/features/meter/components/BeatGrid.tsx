import type { ComponentType } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { splitIntoRows } from "../../../core/meter/beatRows";
import {
  getGroupStartIndexes,
  isInsideGroup,
} from "../../../core/meter/grouping";
import type { Accent } from "../../../models/Meter";
import { sizes, spacing } from "../../../ui/spacing";
import { useLayoutSize } from "../../../ui/useLayoutSize";
import { type Beat, BEAT_MARGIN } from "./BeatShape";
import { BEAM_ROW_HEIGHT, GroupBeam } from "./GroupBeam";

const MIN_CELL_WIDTH = 44;
const GROUP_GAP = spacing.sm;

interface BeatGridProps {
  accents: readonly Accent[];
  grouping: readonly number[] | null;
  style?: StyleProp<ViewStyle>;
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

export function BeatGrid({ accents, grouping, style, Cell }: BeatGridProps) {
  const [size, handleLayout] = useLayoutSize();
  const groupStartIndexes = getGroupStartIndexes(grouping);
  const { rows, cellWidth } = layOutRows(
    accents.length,
    groupStartIndexes,
    size?.width ?? sizes.maxContentWidth,
  );
  const cellHeight =
    (size?.height ?? 0) / rows.length - (grouping ? BEAM_ROW_HEIGHT : 0);
  return (
    <View onLayout={handleLayout} style={[styles.grid, style]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((index, columnIndex) => {
            const startsGroup = groupStartIndexes.includes(index);
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  { width: cellWidth },
                  startsGroup && columnIndex > 0 && styles.groupStart,
                ]}
              >
                {grouping && (
                  <GroupBeam
                    startsGroup={startsGroup}
                    endsGroup={
                      index === accents.length - 1 ||
                      groupStartIndexes.includes(index + 1)
                    }
                  />
                )}
                <View style={styles.body}>
                  <Cell
                    index={index}
                    accent={accents[index] ?? "normal"}
                    startsGroup={startsGroup}
                    isInsideGroup={isInsideGroup(grouping, index)}
                    size={{ width: cellWidth, height: cellHeight }}
                  />
                </View>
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
  row: { flexGrow: 1, flexDirection: "row" },
  body: { flexGrow: 1, flexBasis: sizes.touchTarget },
  cell: { flexShrink: 1 },
  groupStart: { marginStart: GROUP_GAP },
});
