import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import {
  currentPresetIndexAtom,
  isPresetEditedAtom,
  presetsAtom,
  stepPresetAtom,
} from "../../../atoms/currentPresetAtoms";
import { IconButton } from "../../../ui/IconButton";
import { sizes } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { Touchable } from "../../../ui/Touchable";
import { useAnnouncement } from "../../../ui/useAnnouncement";

/** A longer name needs the smaller type to fit in two lines. */
const MAX_LARGE_NAME_LENGTH = 28;

interface PresetStepperProps {
  onPressName: () => void;
}

export function PresetStepper({ onPressName }: PresetStepperProps) {
  const presets = useAtomValue(presetsAtom);
  const index = useAtomValue(currentPresetIndexAtom);
  const isEdited = useAtomValue(isPresetEditedAtom);
  const stepPreset = useSetAtom(stepPresetAtom);
  const preset = presets[index];
  const name = preset?.name ?? "No preset";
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
        isRepeatable
        onPress={() => stepPreset(-1)}
        style={styles.arrow}
      />
      <Touchable
        accessibilityHint="Opens the presets"
        onPress={onPressName}
        style={styles.texts}
      >
        <Text
          testID="preset-name"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? "title" : "button"}
          centered
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {name}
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
      </Touchable>
      <IconButton
        testID="preset-next"
        icon="chevron-right"
        label="Next preset"
        disabled={isEmpty}
        isRepeatable
        onPress={() => stepPreset(1)}
        style={styles.arrow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  arrow: { width: 44 },
});
