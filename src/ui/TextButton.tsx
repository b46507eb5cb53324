import { StyleSheet } from "react-native";

import { sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { type ColorRole, MAX_COMPACT_FONT_SCALE } from "./theme";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  color?: ColorRole;
  onPress: () => void;
}

export function TextButton({
  label,
  color = "primary",
  onPress,
}: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text
        variant="label"
        color={color}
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
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
