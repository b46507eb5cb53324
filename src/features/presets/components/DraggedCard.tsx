import { StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { Preset } from "../../../models/Preset";
import { radius, spacing } from "../../../ui/spacing";
import { RAISED_SHADOW } from "../../../ui/theme";
import type { Drag } from "../hooks/useReorderGesture";
import { PresetCard } from "./PresetCard";

interface DraggedCardProps {
  preset: Preset;
  height: number;
  drag: SharedValue<Drag | null>;
}

export function DraggedCard({ preset, height, drag }: DraggedCardProps) {
  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    return {
      opacity: current ? 1 : 0,
      transform: [
        { translateY: current ? current.fingerY - current.fingerOffsetY : 0 },
      ],
    };
  });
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
