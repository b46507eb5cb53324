import { useEffect, useReducer, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import type { Preset } from "../../../models/Preset";
import { spacing } from "../../../ui/spacing";
import { useLayoutSize } from "../../../ui/useLayoutSize";
import { useReorderGesture } from "../hooks/useReorderGesture";
import { DraggedCard } from "./DraggedCard";
import { DRAG_HANDLE_WIDTH } from "./PresetCard";
import { CARD_GAP, PresetRow } from "./PresetRow";

const MIN_CARD_HEIGHT = 80;

function updateMaxHeight(maxHeight: number, measuredHeight: number): number {
  return Math.max(maxHeight, Math.floor(measuredHeight));
}

interface PresetListProps {
  presets: readonly Preset[];
  onOpenMenu: (preset: Preset) => void;
}

export function PresetList({ presets, onOpenMenu }: PresetListProps) {
  // Every card is as tall as the tallest, so a row's index follows from its position.
  const [cardHeight, measureCard] = useReducer(
    updateMaxHeight,
    MIN_CARD_HEIGHT,
  );
  const rowHeight = cardHeight + CARD_GAP;
  const [size, handleLayout] = useLayoutSize();
  const { gesture, listRef, handleScroll, drag, draggedIndex } =
    useReorderGesture({
      rowCount: presets.length,
      rowHeight,
      viewportHeight: size?.height ?? 0,
    });
  const draggedPreset =
    draggedIndex === null ? undefined : presets[draggedIndex];

  // A new preset goes last, which may be out of view.
  const previousPresets = useRef(presets);
  useEffect(() => {
    const { current: previous } = previousPresets;
    if (
      presets.length > previous.length &&
      presets.at(-1) !== previous.at(-1)
    ) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousPresets.current = presets;
  }, [presets, listRef]);

  return (
    <View testID="preset-list" onLayout={handleLayout} style={styles.viewport}>
      <Animated.FlatList
        ref={listRef}
        data={presets}
        getItemLayout={(_, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        onScroll={handleScroll}
        windowSize={7}
        renderItem={({ item, index }) => (
          <PresetRow
            preset={item}
            index={index}
            cardHeight={cardHeight}
            onMeasureCard={measureCard}
            drag={drag}
            onOpenMenu={onOpenMenu}
          />
        )}
      />
      <View style={styles.handleColumn}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.gestureTarget} />
        </GestureDetector>
      </View>
      {draggedPreset && (
        <DraggedCard preset={draggedPreset} height={cardHeight} drag={drag} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  handleColumn: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    width: spacing.lg + DRAG_HANDLE_WIDTH,
  },
  gestureTarget: { flex: 1 },
});
