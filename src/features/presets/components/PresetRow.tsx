import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { loadPresetAtom } from "../../../atoms/currentPresetAtoms";
import { deletePresetAtom } from "../../../atoms/presetDeletionAtoms";
import type { Preset } from "../../../models/Preset";
import { spacing } from "../../../ui/spacing";
import type { Drag } from "../hooks/useReorderGesture";
import { PresetCard } from "./PresetCard";
import { SwipeToDelete } from "./SwipeToDelete";

export const CARD_GAP = spacing.sm;

interface PresetRowProps {
  preset: Preset;
  index: number;
  cardHeight: number;
  drag: SharedValue<Drag | null>;
  onMeasureCard: (height: number) => void;
  onOpenMenu: (preset: Preset) => void;
}

/** Returns how many rows the row at `index` moves to open a gap for the dragged card. */
function getRowShift(index: number, drag: Drag | null): number {
  "worklet";
  if (drag && index > drag.fromIndex && index <= drag.toIndex) {
    return -1;
  }
  return drag && index < drag.fromIndex && index >= drag.toIndex ? 1 : 0;
}

export const PresetRow = memo(function PresetRow({
  preset,
  index,
  cardHeight,
  onMeasureCard,
  drag,
  onOpenMenu,
}: PresetRowProps) {
  const navigation = useNavigation();
  const loadPreset = useSetAtom(loadPresetAtom);
  const deletePreset = useSetAtom(deletePresetAtom);
  // The card moves with a swipe, so its release would otherwise count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: drag.get()?.fromIndex === index ? 0 : 1,
    transform: [
      { translateY: getRowShift(index, drag.get()) * (cardHeight + CARD_GAP) },
    ],
  }));

  function handleLoad() {
    loadPreset(preset);
    navigation.goBack();
  }

  return (
    <Animated.View
      testID="preset-card"
      // A cancelled swipe reports no close.
      onTouchStart={() => setIsSwiping(false)}
      style={[styles.row, dragStyle]}
    >
      <SwipeToDelete
        onSwipingChange={setIsSwiping}
        onDelete={() => deletePreset(preset.id)}
      >
        <PresetCard
          preset={preset}
          minHeight={cardHeight}
          onMeasure={onMeasureCard}
          onLoad={isSwiping ? undefined : handleLoad}
          onOpenMenu={isSwiping ? undefined : () => onOpenMenu(preset)}
        />
      </SwipeToDelete>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: CARD_GAP },
});
