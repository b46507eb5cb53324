import { StyleSheet } from "react-native";

import { Icon, type IconSource } from "./Icon";
import { radius, sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { useTheme } from "./ThemeProvider";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconSource;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  style,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <Touchable {...props} style={[styles.chip, colorStyle, style]}>
      {icon && <Icon source={icon} color="primary" size={sizes.smallIcon} />}
      <Text
        variant="label"
        color={isSelected ? "onPrimaryContainer" : "onSurface"}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
