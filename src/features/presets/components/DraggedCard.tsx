import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { Preset } from "../../../models/Preset";
import { radius, spacing } from "../../../ui/spacing";
import { RAISED_SHADOW } from "../../../ui/theme";
import { PresetCard } from "./PresetCard";

interface DraggedCardProps {
  preset: Preset;
  height: number;
  y: SharedValue<number>;
}

export function DraggedCard({ preset, height, y }: DraggedCardProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: y.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.card, positionStyle]}>
      <PresetCard preset={preset} minHeight={height} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.lg,
    boxShadow: RAISED_SHADOW,
    pointerEvents: "none",
  },
});
