import Svg, { Circle, Line } from "react-native-svg";

import {
  DEGREES_PER_NOTCH,
  NOTCHES_PER_TURN,
} from "../../../core/tempo/wheelTracking";
import { useTheme } from "../../../ui/ThemeProvider";

/** In viewBox units, where the wheel's radius is 100. */
const RING_RADIUS = 88;
const RING_WIDTH = 24;
const KNOB_RADIUS = 8;

const MAJOR_TICK_INTERVAL = 10;

/** The knob takes the position of notch 0. */
const TICK_INDEXES = Array.from(
  { length: NOTCHES_PER_TURN - 1 },
  (_, index) => index + 1,
);

interface WheelRingProps {
  isEnabled: boolean;
}

export function WheelRing({ isEnabled }: WheelRingProps) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle
        r={RING_RADIUS}
        stroke={colors.surface}
        strokeWidth={RING_WIDTH}
        fill="none"
      />
      {TICK_INDEXES.map((index) => {
        const isMajor = index % MAJOR_TICK_INTERVAL === 0;
        const halfLength = isMajor ? 6 : 3;
        return (
          <Line
            key={index}
            y1={-RING_RADIUS - halfLength}
            y2={-RING_RADIUS + halfLength}
            transform={`rotate(${index * DEGREES_PER_NOTCH})`}
            stroke={
              isMajor && isEnabled ? colors.outline : colors.outlineVariant
            }
            strokeWidth={1.25}
            strokeLinecap="round"
          />
        );
      })}
      <Circle
        cy={-RING_RADIUS}
        r={KNOB_RADIUS}
        fill={isEnabled ? colors.primary : colors.outlineVariant}
      />
    </Svg>
  );
}
