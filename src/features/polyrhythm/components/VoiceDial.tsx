import { useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { editPolyAtom } from "../../../atoms/setupAtoms";
import { PULSE_COUNT_RANGE } from "../../../models/limits";
import type { Poly, Voice } from "../../../models/Poly";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { SoundChip } from "../../../ui/SoundChip";
import { sizes, spacing } from "../../../ui/spacing";
import { Stepper } from "../../../ui/Stepper";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/ThemeProvider";
import { VOICE_STYLES } from "../voiceStyles";

const ARC = { r: 21, strokeWidth: 4, fill: "none" };
const ARC_CIRCUMFERENCE = 2 * Math.PI * ARC.r;

interface VoiceDialProps {
  poly: Poly;
  voice: Voice;
}

export function VoiceDial({ poly, voice }: VoiceDialProps) {
  const { colors } = useTheme();
  const editPoly = useSetAtom(editPolyAtom);
  const { label, color, icon, soundKey } = VOICE_STYLES[voice];
  const arcLength = (ARC_CIRCUMFERENCE * poly[voice]) / PULSE_COUNT_RANGE.max;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon source={icon} color={color} size={14} />
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
      </View>
      <Stepper
        label={`${label} pulses`}
        value={poly[voice]}
        range={PULSE_COUNT_RANGE}
        onChange={(pulseCount) => editPoly({ [voice]: pulseCount })}
        background={
          <Svg
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            viewBox="-24 -24 48 48"
          >
            <Circle {...ARC} stroke={colors.outlineVariant} />
            <Circle
              {...ARC}
              stroke={colors[color]}
              strokeDasharray={[arcLength, ARC_CIRCUMFERENCE]}
              strokeLinecap="round"
              transform="rotate(-90)"
            />
          </Svg>
        }
      />
      <SoundChip
        title={`${label} sound`}
        sound={poly[soundKey]}
        onSelect={(sound) => editPoly({ [soundKey]: sound })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: spacing.sm,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
