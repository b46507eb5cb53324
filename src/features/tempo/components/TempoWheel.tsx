import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { isTempoLockedAtom, turnWheelAtom } from "../../../atoms/tempoAtoms";
import { DEGREES_PER_NOTCH } from "../../../core/tempo/wheelTracking";
import { useRotaryGesture } from "../../../ui/useRotaryGesture";
import { TempoSlider } from "./TempoSlider";
import { WheelRing } from "./WheelRing";

const INITIAL_ROTATION_DEGREES = 27;

interface TempoWheelProps {
  diameter: number;
  hasFadedTicks: boolean;
}

export function TempoWheel({ diameter, hasFadedTicks }: TempoWheelProps) {
  const isEnabled = !useAtomValue(isTempoLockedAtom);
  const { gesture, rotationDegrees } = useRotaryGesture({
    testID: "bpm-wheel-gesture",
    diameter,
    degreesPerNotch: DEGREES_PER_NOTCH,
    isEnabled,
    onTurn: useSetAtom(turnWheelAtom),
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${INITIAL_ROTATION_DEGREES + rotationDegrees.get()}deg` },
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: diameter, height: diameter }}>
        <TempoSlider>
          <Animated.View style={[styles.ring, rotationStyle]}>
            <WheelRing isEnabled={isEnabled} hasFadedTicks={hasFadedTicks} />
          </Animated.View>
        </TempoSlider>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, pointerEvents: "none" },
});
