import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import {
  activeDriftAtom,
  activePolyAtom,
  activeTrainerAtom,
} from "../../../atoms/setupAtoms";
import { VOICES } from "../../../models/Poly";
import { sizes, spacing } from "../../../ui/spacing";
import { DriftPanel } from "../../drift/components/DriftPanel";
import { BeatRow } from "../../meter/components/BeatRow";
import { VoiceDial } from "../../polyrhythm/components/VoiceDial";
import { TrainerBanner } from "../../trainer/components/TrainerBanner";

const TALL_CELL_HEIGHT = 80;

interface ModePanelProps {
  isCompact: boolean;
  onEditTrainer: () => void;
}

export function ModePanel({ isCompact, onEditTrainer }: ModePanelProps) {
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
      <BeatRow
        cellHeight={isCompact || drift ? sizes.touchTarget : TALL_CELL_HEIGHT}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: "row", gap: spacing.sm },
});
