import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { type ColorRole, typography } from "./theme";
import { useTheme } from "./ThemeProvider";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  /** Equal-width digits, so a changing number does not shift sideways. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "onSurface",
  tabular = false,
  centered = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, includeFontPadding: false },
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
