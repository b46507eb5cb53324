import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { isTempoLockedAtom } from "../../../atoms/tempoAtoms";
import { useWheelGesture } from "../hooks/useWheelGesture";
import { TempoSlider } from "./TempoSlider";
import { WheelRing } from "./WheelRing";

interface TempoWheelProps {
  diameter: number;
}

export function TempoWheel({ diameter }: TempoWheelProps) {
  const isEnabled = !useAtomValue(isTempoLockedAtom);
  const { gesture, rotationDegrees } = useWheelGesture(diameter, isEnabled);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get()}deg` }],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: diameter, height: diameter }}>
        <TempoSlider>
          <Animated.View style={[styles.ring, rotationStyle]}>
            <WheelRing isEnabled={isEnabled} />
          </Animated.View>
        </TempoSlider>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, pointerEvents: "none" },
});
