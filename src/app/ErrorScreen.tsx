import type { FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "../ui/Button";
import { spacing } from "../ui/spacing";
import { Text } from "../ui/Text";
import { useTheme } from "../ui/ThemeProvider";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <Text role="heading" variant="headline" centered>
        Something went wrong
      </Text>
      <Text color="onSurfaceVariant" centered>
        The metronome has stopped. Your presets and settings are unchanged.
      </Text>
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
