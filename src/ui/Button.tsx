import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { radius, sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./theme";
import { useTheme } from "./ThemeProvider";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  filled: { container: "primary", content: "onPrimary" },
  tonal: { container: "primaryContainer", content: "onPrimaryContainer" },
  neutral: { container: "surfaceHigh", content: "onSurface" },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
}

export function Button({
  label,
  icon,
  variant = "filled",
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
    >
      {icon && <Icon source={icon} color={content} />}
      <Text
        variant="button"
        color={content}
        centered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
});
