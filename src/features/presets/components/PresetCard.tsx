import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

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

export const DRAG_HANDLE_WIDTH = 36;

interface PresetCardProps {
  preset: Preset;
  minHeight: number;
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
  const summary = describeState(preset.state);
  const setup = describeModeSetup(preset.state);
  const label = [`Load ${preset.name}`, summary, setup, isCurrent && "current"]
    .filter(Boolean)
    .join(", ");
  return (
    <Card
      onLayout={({ nativeEvent }) => onMeasure?.(nativeEvent.layout.height)}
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
        <View style={styles.titleRow}>
          <Text testID="preset-card-name" variant="title" style={styles.name}>
            {preset.name}
          </Text>
          <Text
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Load
          </Text>
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {summary}
        </Text>
        {setup !== null && (
          <Text variant="captionStrong" color="primary">
            {setup}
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
  card: { flexDirection: "row", alignItems: "center", borderWidth: 2 },
  handle: { alignItems: "center", width: DRAG_HANDLE_WIDTH },
  details: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
});
