import { useAtomValue } from "jotai";

import { activePolyAtom } from "../../../atoms/setupAtoms";
import { isTempoLockedAtom } from "../../../atoms/tempoAtoms";
import { PolyrhythmCircle } from "../../polyrhythm/components/PolyrhythmCircle";
import { TempoControl } from "../../tempo/components/TempoControl";

interface ModeTempoControlProps {
  onEditTempo: () => void;
  onEditTrainer: () => void;
}

/** The tempo control, with the current mode's overlay and editor. */
export function ModeTempoControl({
  onEditTempo,
  onEditTrainer,
}: ModeTempoControlProps) {
  const poly = useAtomValue(activePolyAtom);
  const isTempoLocked = useAtomValue(isTempoLockedAtom);
  return (
    <TempoControl
      overlay={poly && <PolyrhythmCircle poly={poly} />}
      onPressNumber={isTempoLocked ? onEditTrainer : onEditTempo}
    />
  );
}
