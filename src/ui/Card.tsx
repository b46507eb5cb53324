import { StyleSheet, View, type ViewProps } from "react-native";

import { radius } from "./spacing";
import type { ColorRole } from "./theme";
import { useTheme } from "./ThemeProvider";

interface CardProps extends ViewProps {
  color?: ColorRole;
}

export function Card({ color = "surface", style, ...props }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg },
});
