import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "../../../ui/Icon";
import { radius, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { Touchable } from "../../../ui/Touchable";
import { useTouchDown } from "../../../ui/useTouchDown";

const FLASH_OPACITY = 0.35;
const FLASH_DURATION_MS = 180;

interface MatchPadProps {
  prompt: string;
  onTap: (uptimeMs: number) => void;
  style: StyleProp<ViewStyle>;
}

export function MatchPad({ prompt, onTap, style }: MatchPadProps) {
  const { colors } = useTheme();
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  // The pressed style alone would not show a second finger.
  function handleTap(uptimeMs: number) {
    onTap(uptimeMs);
    flashOpacity.set(
      withSequence(
        withTiming(FLASH_OPACITY, { duration: 0 }),
        withTiming(0, { duration: FLASH_DURATION_MS }),
      ),
    );
  }

  const touchProps = useTouchDown({
    onTouchDown: handleTap,
    onActivate: handleTap,
  });
  return (
    <Touchable
      testID="match-pad"
      aria-label={prompt}
      {...touchProps}
      // Otherwise the native modal takes over the touch when a second finger lands.
      cancelable={false}
      style={[styles.pad, { backgroundColor: colors.primaryContainer }, style]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.primary },
          flashStyle,
        ]}
      />
      <Icon source="gesture-tap" color="onPrimaryContainer" size={32} />
      <Text
        variant="title"
        color="onPrimaryContainer"
        centered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {prompt}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.lg,
  },
});
