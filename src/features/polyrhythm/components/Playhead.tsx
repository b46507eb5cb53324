import { atom, useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";

import { currentBeatAtoms } from "../../../atoms/beatAtoms";
import { MS_PER_MINUTE } from "../../../core/tempo/bpm";
import { useTheme } from "../../../ui/ThemeProvider";
import { CIRCLE_VIEW_BOX, VOICE_STYLES } from "../voiceStyles";

/** The sweep runs past the next beat, so that a late event does not stall it. */
const SWEEP_BEAT_COUNT = 2;
const OVERHANG = 7;

const isSoundingAtom = atom((get) => get(currentBeatAtoms.a) !== null);

interface PlayheadProps {
  beatsPerCycle: number;
}

/** Sweeps on the UI thread. Each beat of voice A corrects its position. */
export function Playhead({ beatsPerCycle }: PlayheadProps) {
  const { colors } = useTheme();
  const store = useStore();
  const isSounding = useAtomValue(isSoundingAtom);
  const isMotionReduced = useReducedMotion();
  const positionBeats = useSharedValue(0);

  useEffect(
    () =>
      store.sub(currentBeatAtoms.a, () => {
        const event = store.get(currentBeatAtoms.a);
        if (!event) {
          cancelAnimation(positionBeats);
          return;
        }
        const beatMs = MS_PER_MINUTE / event.bpm;
        const position = event.beat - 1 + event.ageMs / beatMs;
        positionBeats.set(position);
        if (!isMotionReduced) {
          const timing = {
            duration: SWEEP_BEAT_COUNT * beatMs,
            easing: Easing.linear,
          };
          positionBeats.set(withTiming(position + SWEEP_BEAT_COUNT, timing));
        }
      }),
    [store, positionBeats, isMotionReduced],
  );

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(360 * positionBeats.get()) / beatsPerCycle}deg` },
    ],
  }));

  if (!isSounding) {
    return null;
  }
  return (
    <Animated.View
      testID="playhead"
      style={[StyleSheet.absoluteFill, rotationStyle]}
    >
      <Svg width="100%" height="100%" viewBox={CIRCLE_VIEW_BOX}>
        <Line
          y1={OVERHANG - VOICE_STYLES.b.ringRadius}
          y2={-OVERHANG - VOICE_STYLES.a.ringRadius}
          stroke={colors.onSurface}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}
