import { useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";

import { editPolyAtom } from "../../../atoms/setupAtoms";
import { PULSE_COUNT_RANGE } from "../../../models/limits";
import type { Poly, Voice } from "../../../models/Poly";
import { Icon } from "../../../ui/Icon";
import { SoundChip } from "../../../ui/SoundChip";
import { spacing } from "../../../ui/spacing";
import { Stepper } from "../../../ui/Stepper";
import { Text } from "../../../ui/Text";
import { VOICE_STYLES } from "../voiceStyles";
import { PulseCountArc } from "./PulseCountArc";

interface VoiceDialProps {
  poly: Poly;
  voice: Voice;
}

export function VoiceDial({ poly, voice }: VoiceDialProps) {
  const editPoly = useSetAtom(editPolyAtom);
  const { label, color, icon, soundKey } = VOICE_STYLES[voice];
  return (
    <View style={styles.dial}>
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
        background={<PulseCountArc voice={voice} pulseCount={poly[voice]} />}
      />
      <SoundChip
        title={`${label} sound`}
        sound={poly[soundKey]}
        onSelect={(sound) => editPoly({ [soundKey]: sound })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
