import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";

import {
  currentPresetIndexAtom,
  isPresetEditedAtom,
  presetsAtom,
  stepPresetAtom,
} from "../../../atoms/currentPresetAtoms";
import { IconButton } from "../../../ui/IconButton";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useAnnouncement } from "../../../ui/useAnnouncement";

export function PresetStepper() {
  const presets = useAtomValue(presetsAtom);
  const index = useAtomValue(currentPresetIndexAtom);
  const isEdited = useAtomValue(isPresetEditedAtom);
  const stepPreset = useSetAtom(stepPresetAtom);
  const preset = presets[index];
  const isEmpty = presets.length === 0;
  const position = preset
    ? `${index + 1} of ${presets.length}`
    : `${presets.length} saved`;
  useAnnouncement(preset && `${preset.name}, preset ${index + 1}`);

  return (
    <>
      <IconButton
        testID="preset-previous"
        icon="chevron-left"
        label="Previous preset"
        disabled={isEmpty}
        onPress={() => stepPreset(-1)}
      />
      <View accessible role="heading" style={styles.texts}>
        <Text
          testID="preset-name"
          variant="title"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {preset?.name ?? "No preset"}
        </Text>
        {!isEmpty && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {isEdited ? `${position} · edited` : position}
          </Text>
        )}
      </View>
      <IconButton
        testID="preset-next"
        icon="chevron-right"
        label="Next preset"
        disabled={isEmpty}
        onPress={() => stepPreset(1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
