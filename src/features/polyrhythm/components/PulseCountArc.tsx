import { useSetAtom } from "jotai";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle } from "react-native-svg";

import { shiftPulseCountAtom } from "../../../atoms/setupAtoms";
import { PULSE_COUNT_RANGE } from "../../../models/limits";
import type { Voice } from "../../../models/Poly";
import { useTheme } from "../../../ui/ThemeProvider";
import { useRotaryGesture } from "../../../ui/useRotaryGesture";
import { VOICE_STYLES } from "../voiceStyles";

const DIAMETER = 72;
const RADIUS = 29;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const DEGREES_PER_PULSE = 360 / PULSE_COUNT_RANGE.max;

interface PulseCountArcProps {
  voice: Voice;
  pulseCount: number;
}

/** A drag around it changes the voice's pulse count. */
export function PulseCountArc({ voice, pulseCount }: PulseCountArcProps) {
  const { colors } = useTheme();
  const shiftPulseCount = useSetAtom(shiftPulseCountAtom);
  const { gesture } = useRotaryGesture({
    testID: `voice-dial-gesture-${voice}`,
    diameter: DIAMETER,
    degreesPerNotch: DEGREES_PER_PULSE,
    onTurn: (stepCount) => shiftPulseCount(voice, stepCount),
  });
  const color = colors[VOICE_STYLES[voice].color];
  const degrees = pulseCount * DEGREES_PER_PULSE;
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`voice-dial-${voice}`} collapsable={false}>
        <Svg width={DIAMETER} height={DIAMETER} viewBox="-36 -36 72 72">
          <Circle
            r={RADIUS}
            stroke={colors.surfaceHigh}
            strokeWidth={5}
            fill="none"
          />
          <Circle
            r={RADIUS}
            stroke={color}
            strokeWidth={5}
            strokeDasharray={[(CIRCUMFERENCE * degrees) / 360, CIRCUMFERENCE]}
            strokeLinecap="round"
            fill="none"
            transform="rotate(-90)"
          />
          <Circle
            cy={-RADIUS}
            r={6.5}
            fill={color}
            transform={`rotate(${degrees})`}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
