import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import {
  activeDriftAtom,
  activePolyAtom,
  activeTrainerAtom,
} from "../../../atoms/setupAtoms";
import { VOICES } from "../../../models/Poly";
import { spacing } from "../../../ui/spacing";
import { DriftPanel } from "../../drift/components/DriftPanel";
import { BeatRow } from "../../meter/components/BeatRow";
import { VoiceDial } from "../../polyrhythm/components/VoiceDial";
import { TrainerBanner } from "../../trainer/components/TrainerBanner";

interface ModePanelProps {
  onEditTrainer: () => void;
}

export function ModePanel({ onEditTrainer }: ModePanelProps) {
  const trainer = useAtomValue(activeTrainerAtom);
  const poly = useAtomValue(activePolyAtom);
  const drift = useAtomValue(activeDriftAtom);

  if (poly) {
    return (
      <View style={styles.dials}>
        {VOICES.map((voice) => (
          <VoiceDial key={voice} poly={poly} voice={voice} />
        ))}
      </View>
    );
  }
  return (
    <>
      {trainer && <TrainerBanner trainer={trainer} onEdit={onEditTrainer} />}
      {drift && <DriftPanel drift={drift} />}
      <BeatRow />
    </>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: "row", gap: spacing.sm, marginVertical: "auto" },
});
