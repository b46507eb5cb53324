import { useAtomValue } from "jotai";
import { useCallback, useReducer, useState } from "react";
import {
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { currentPresetIndexAtom } from "../../../atoms/currentPresetAtoms";
import type { Preset } from "../../../models/Preset";
import { DeferredMount } from "../../../ui/DeferredMount";
import { spacing } from "../../../ui/spacing";
import { useLayoutSize } from "../../../ui/useLayoutSize";
import { useReorderGesture } from "../hooks/useReorderGesture";
import { useRevealCurrentPreset } from "../hooks/useRevealCurrentPreset";
import {
  CARD_GAP,
  DRAG_HANDLE_WIDTH,
  getCenteredOffset,
  getRowShift,
} from "../listGeometry";
import { DraggedCard } from "./DraggedCard";
import { PresetRow } from "./PresetRow";

const MIN_ROW_HEIGHT = 80 + CARD_GAP;

/** Native heights are fractional, and an error would add up over the rows. */
function updateRowHeight(rowHeight: number, cardHeight: number): number {
  return Math.max(rowHeight, Math.ceil(cardHeight) + CARD_GAP);
}

interface PresetListProps {
  presets: readonly Preset[];
  onOpenMenu: (preset: Preset) => void;
}

interface ReorderableListProps extends PresetListProps {
  viewportHeight: number;
}

function ReorderableList({
  presets,
  viewportHeight,
  onOpenMenu,
}: ReorderableListProps) {
  const [rowHeight, measureCard] = useReducer(updateRowHeight, MIN_ROW_HEIGHT);
  const geometry = { rowCount: presets.length, rowHeight, viewportHeight };
  const {
    gesture,
    listRef,
    handleScroll,
    getScrollOffset,
    scrollToOffset,
    draggedCardY,
    move,
  } = useReorderGesture(geometry);
  const handleContentSizeChange = useRevealCurrentPreset(
    geometry,
    getScrollOffset,
    scrollToOffset,
  );
  const currentIndex = useAtomValue(currentPresetIndexAtom);
  const [initialIndex] = useState(() =>
    Math.floor(getCenteredOffset(currentIndex, geometry) / rowHeight),
  );
  // The first two viewports mount in stages. Later cards cannot, or a fling would outrun them.
  const [initialCount] = useState(2 * Math.ceil(viewportHeight / rowHeight));
  const draggedPreset = move && presets[move.fromIndex];
  const renderRow = useCallback<ListRenderItem<Preset>>(
    ({ item, index }) => (
      <PresetRow
        preset={item}
        rowHeight={rowHeight}
        shouldDeferCard={
          index >= initialIndex && index < initialIndex + initialCount
        }
        isDragged={index === move?.fromIndex}
        rowShift={getRowShift(index, move)}
        onMeasureCard={measureCard}
        onOpenMenu={onOpenMenu}
      />
    ),
    [rowHeight, initialIndex, initialCount, move, onOpenMenu],
  );

  return (
    <>
      <Animated.FlatList
        ref={listRef}
        data={presets}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialScrollIndex={initialIndex}
        onContentSizeChange={handleContentSizeChange}
        onScroll={handleScroll}
        initialNumToRender={initialCount}
        windowSize={3}
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        // Memoises the cells, so that adding some does not render the others again.
        strictMode
        renderItem={renderRow}
      />
      <View style={styles.handleColumn}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.gestureTarget} />
        </GestureDetector>
      </View>
      {draggedPreset && (
        <DraggedCard
          preset={draggedPreset}
          height={rowHeight - CARD_GAP}
          y={draggedCardY}
        />
      )}
    </>
  );
}

export function PresetList(props: PresetListProps) {
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="preset-list" onLayout={handleLayout} style={styles.viewport}>
      <DeferredMount>
        <ReorderableList
          {...props}
          viewportHeight={(size ?? windowSize).height}
        />
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  handleColumn: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: spacing.lg,
    width: DRAG_HANDLE_WIDTH,
  },
  gestureTarget: { flex: 1 },
});
