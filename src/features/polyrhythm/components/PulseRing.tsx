import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polygon } from "react-native-svg";

import { currentBeatAtoms } from "../../../atoms/beatAtoms";
import { roundToTenths } from "../../../models/numberSchemas";
import type { Voice } from "../../../models/Poly";
import { useTheme } from "../../../ui/ThemeProvider";
import { useBlink } from "../../../ui/useBlink";
import { CIRCLE_SIZE, CIRCLE_VIEW_BOX, VOICE_STYLES } from "../voiceStyles";

const LIT_SCALE = 1.6;

interface PulseMarkProps {
  voice: Voice;
  transform: string;
}

function PulseMark({ voice, transform }: PulseMarkProps) {
  const { colors } = useTheme();
  const { color } = VOICE_STYLES[voice];
  return voice === "a" ? (
    <Circle r={4.5} fill={colors[color]} transform={transform} />
  ) : (
    <Polygon
      points="0,-5 5,0 0,5 -5,0"
      fill={colors[color]}
      transform={transform}
    />
  );
}

interface PulseRingProps {
  voice: Voice;
  pulseCount: number;
}

function getPulsePosition(
  { voice, pulseCount }: PulseRingProps,
  pulseIndex: number,
) {
  const { ringRadius } = VOICE_STYLES[voice];
  const radians = (2 * Math.PI * pulseIndex) / pulseCount;
  return {
    x: ringRadius * Math.sin(radians),
    y: -ringRadius * Math.cos(radians),
  };
}

function formatPercent(viewBoxUnits: number) {
  return `${roundToTenths((100 * viewBoxUnits) / CIRCLE_SIZE)}%` as const;
}

/** Moves its children to the current pulse, so that a pulse redraws no SVG. */
function CurrentPulse({
  voice,
  pulseCount,
  children,
}: PropsWithChildren<PulseRingProps>) {
  const event = useAtomValue(currentBeatAtoms[voice]);
  const isLit = useBlink(event, pulseCount === 1);
  if (!event || !isLit) {
    return null;
  }
  const { x, y } = getPulsePosition({ voice, pulseCount }, event.beat - 1);
  const transform = [
    { translateX: formatPercent(x) },
    { translateY: formatPercent(y) },
  ];
  return (
    <View
      testID={`pulse-light-${voice}`}
      style={[StyleSheet.absoluteFill, { transform }]}
    >
      {children}
    </View>
  );
}

export function PulseRing({ voice, pulseCount }: PulseRingProps) {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={CIRCLE_VIEW_BOX}>
        <Circle
          r={VOICE_STYLES[voice].ringRadius}
          stroke={colors.outlineVariant}
          strokeWidth={0.75}
          fill="none"
        />
        {Array.from({ length: pulseCount }, (_, index) => {
          const { x, y } = getPulsePosition({ voice, pulseCount }, index);
          return (
            <PulseMark
              key={index}
              voice={voice}
              transform={`translate(${x} ${y})`}
            />
          );
        })}
      </Svg>
      <CurrentPulse voice={voice} pulseCount={pulseCount}>
        <Svg width="100%" height="100%" viewBox={CIRCLE_VIEW_BOX}>
          <PulseMark voice={voice} transform={`scale(${LIT_SCALE})`} />
        </Svg>
      </CurrentPulse>
    </View>
  );
}
