import { ScrollView, StyleSheet } from "react-native";

import { Icon } from "../../../ui/Icon";
import { sizes, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

interface EmptyPresetsProps {
  isLoaded: boolean;
}

export function EmptyPresets({ isLoaded }: EmptyPresetsProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon source="playlist-music" color="primary" size={sizes.button} />
      <Text variant="headline" centered>
        {isLoaded ? "No presets yet" : "Presets not loaded"}
      </Text>
      <Text color="onSurfaceVariant" centered>
        {isLoaded
          ? "Save a piece’s tempo, meter and sound, and bring them back with one tap."
          : "Nothing has been deleted. Tap Retry to load them."}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
