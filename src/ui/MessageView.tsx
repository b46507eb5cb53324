import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { useTheme } from "./ThemeProvider";

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a screen that has no content of its own to show. */
export function MessageView({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<MessageViewProps>) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <Icon source={icon} color="primary" size={sizes.button} />
      <Text variant="headline" centered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" centered>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
