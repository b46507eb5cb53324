import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { loadPresetAtom } from "../../../atoms/currentPresetAtoms";
import { deletePresetAtom } from "../../../atoms/presetDeletionAtoms";
import type { Preset } from "../../../models/Preset";
import { spacing } from "../../../ui/spacing";
import { useDeferredMount } from "../../../ui/useDeferredMount";
import { CARD_GAP } from "../listGeometry";
import { PresetCard } from "./PresetCard";
import { SwipeToDelete } from "./SwipeToDelete";

interface PresetRowProps {
  preset: Preset;
  rowHeight: number;
  /** Read only when the row mounts. */
  shouldDeferCard: boolean;
  isDragged: boolean;
  /** How many rows it moves to open a gap for the dragged card. */
  rowShift: number;
  onMeasureCard: (height: number) => void;
  onOpenMenu: (preset: Preset) => void;
}

export const PresetRow = memo(function PresetRow({
  preset,
  rowHeight,
  shouldDeferCard,
  isDragged,
  rowShift,
  onMeasureCard,
  onOpenMenu,
}: PresetRowProps) {
  const navigation = useNavigation();
  const loadPreset = useSetAtom(loadPresetAtom);
  const deletePreset = useSetAtom(deletePresetAtom);
  const [isCardDeferred] = useState(shouldDeferCard);
  const hasCard = useDeferredMount(isCardDeferred, "small") || !isCardDeferred;
  // The card moves with a swipe, so its release would otherwise count as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const layout = {
    height: rowHeight,
    opacity: isDragged ? 0 : 1,
    transform: [{ translateY: rowShift * rowHeight }],
  };

  function handleLoad() {
    loadPreset(preset);
    navigation.goBack();
  }

  return (
    <View testID="preset-card" style={[styles.row, layout]}>
      {hasCard && (
        <SwipeToDelete
          isSwiping={isSwiping}
          onSwipingChange={setIsSwiping}
          onDelete={() => deletePreset(preset.id)}
        >
          <PresetCard
            preset={preset}
            minHeight={rowHeight - CARD_GAP}
            onMeasure={onMeasureCard}
            onLoad={isSwiping ? undefined : handleLoad}
            onOpenMenu={isSwiping ? undefined : () => onOpenMenu(preset)}
          />
        </SwipeToDelete>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
