import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, sizes, spacing } from "../../../ui/spacing";

const DELETE_DISTANCE = 96;
const ACTIVATION_DISTANCE = 10;
/** Never skipped: it also outlasts the press event of the release. */
const SETTLE_ANIMATION = { duration: 140, reduceMotion: ReduceMotion.Never };

interface SwipeToDeleteProps {
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
  onDelete: () => void;
}

export function SwipeToDelete({
  isSwiping,
  onSwipingChange,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>) {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  const gesture = usePanGesture({
    // Only leftward: a rightward drag is iOS's back swipe, and a vertical one scrolls.
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(onSwipingChange, true),
    onUpdate: (event) => offsetX.set(Math.min(0, event.translationX)),
    onDeactivate: (event) => {
      if (!event.canceled && offsetX.get() <= -DELETE_DISTANCE) {
        offsetX.set(
          withTiming(-sizes.maxContentWidth, SETTLE_ANIMATION, () =>
            scheduleOnRN(onDelete),
          ),
        );
      } else {
        offsetX.set(
          withTiming(0, SETTLE_ANIMATION, () =>
            scheduleOnRN(onSwipingChange, false),
          ),
        );
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <Card color="error" style={styles.background}>
            <Icon source="delete-outline" color="onError" />
          </Card>
        )}
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", borderRadius: radius.lg },
  background: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingEnd: spacing.xl,
  },
});
