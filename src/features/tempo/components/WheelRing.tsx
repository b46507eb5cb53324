import Svg, { Circle, Path } from "react-native-svg";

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

const FADED_TICK_OPACITY = 0.3;

function createTickPath(indexes: number[], halfLength: number): string {
  function formatPoint(index: number, radius: number) {
    const radians = (index * DEGREES_PER_NOTCH * Math.PI) / 180;
    return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
  }
  return indexes
    .map(
      (index) =>
        `M${formatPoint(index, RING_RADIUS - halfLength)}L${formatPoint(index, RING_RADIUS + halfLength)}`,
    )
    .join("");
}

const MINOR_TICKS = createTickPath(
  TICK_INDEXES.filter((index) => index % MAJOR_TICK_INTERVAL !== 0),
  3,
);
const MAJOR_TICKS = createTickPath(
  TICK_INDEXES.filter((index) => index % MAJOR_TICK_INTERVAL === 0),
  6,
);

interface WheelRingProps {
  isEnabled: boolean;
  hasFadedTicks: boolean;
}

export function WheelRing({ isEnabled, hasFadedTicks }: WheelRingProps) {
  const { colors } = useTheme();
  const tickProps = {
    strokeWidth: 1.25,
    strokeLinecap: "round",
    opacity: hasFadedTicks ? FADED_TICK_OPACITY : 1,
  } as const;
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle
        r={RING_RADIUS}
        stroke={colors.surface}
        strokeWidth={RING_WIDTH}
        fill="none"
      />
      <Path {...tickProps} d={MINOR_TICKS} stroke={colors.outlineVariant} />
      <Path
        {...tickProps}
        d={MAJOR_TICKS}
        stroke={
          isEnabled && !hasFadedTicks ? colors.outline : colors.outlineVariant
        }
      />
      <Circle
        cy={-RING_RADIUS}
        r={KNOB_RADIUS}
        fill={isEnabled ? colors.primary : colors.outlineVariant}
      />
    </Svg>
  );
}
