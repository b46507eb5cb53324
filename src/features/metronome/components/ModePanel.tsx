import { useAtomValue } from "jotai";
import { StyleSheet } from "react-native";

import {
  activeDriftAtom,
  activePolyAtom,
  activeTrainerAtom,
} from "../../../atoms/setupAtoms";
import { VOICES } from "../../../models/Poly";
import { Row } from "../../../ui/Row";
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
      <Row style={styles.dials}>
        {VOICES.map((voice) => (
          <VoiceDial key={voice} poly={poly} voice={voice} />
        ))}
      </Row>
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
  dials: { marginVertical: "auto" },
});
