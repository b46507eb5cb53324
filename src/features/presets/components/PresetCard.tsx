import { useAtomValue } from "jotai";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { currentPresetIdAtom } from "../../../atoms/settingsAtoms";
import {
  describeModeSetup,
  describeState,
} from "../../../core/presets/presetSummary";
import type { Preset } from "../../../models/Preset";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { IconButton } from "../../../ui/IconButton";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { Touchable } from "../../../ui/Touchable";
import { DRAG_HANDLE_WIDTH } from "../listGeometry";

const BORDER_WIDTH = 2;

interface PresetCardProps {
  preset: Preset;
  minHeight: number;
  /** Reports the height that the card needs, whatever `minHeight` is. */
  onMeasure?: (height: number) => void;
  onLoad?: () => void;
  onOpenMenu?: () => void;
}

export function PresetCard({
  preset,
  minHeight,
  onMeasure,
  onLoad,
  onOpenMenu,
}: PresetCardProps) {
  const { colors } = useTheme();
  const isCurrent = useAtomValue(currentPresetIdAtom) === preset.id;
  // Large text needs the label's width, and the whole card loads anyway.
  const hasLoadLabel =
    useWindowDimensions().fontScale <= MAX_COMPACT_FONT_SCALE;
  const summary = describeState(preset.state);
  const setup = describeModeSetup(preset.state);
  const label = [`Load ${preset.name}`, summary, setup, isCurrent && "current"]
    .filter(Boolean)
    .join(", ");
  return (
    <Card
      style={[
        styles.card,
        {
          minHeight,
          borderColor: isCurrent ? colors.primary : colors.surface,
        },
      ]}
    >
      <View testID="preset-handle" style={styles.handle}>
        <Icon source="drag-vertical" />
      </View>
      <Touchable aria-label={label} onPress={onLoad} style={styles.details}>
        <View
          onLayout={({ nativeEvent }) =>
            onMeasure?.(nativeEvent.layout.height + 2 * BORDER_WIDTH)
          }
          style={styles.texts}
        >
          <Text testID="preset-card-name" variant="title">
            {preset.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
          {setup !== null && (
            <Text variant="captionStrong" color="primary">
              {setup}
            </Text>
          )}
        </View>
        {hasLoadLabel && (
          <Text
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Load
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${preset.name}`}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: BORDER_WIDTH,
  },
  handle: { alignItems: "center", width: DRAG_HANDLE_WIDTH },
  details: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm },
});
