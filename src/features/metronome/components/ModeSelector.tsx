import { useAtomValue, useSetAtom } from "jotai";

import { selectModeAtom } from "../../../atoms/modeAtoms";
import { modeAtom } from "../../../atoms/setupAtoms";
import { MODE_LABELS } from "../../../core/labels";
import { MODES } from "../../../models/EngineState";
import { SegmentedControl } from "../../../ui/SegmentedControl";

interface ModeSelectorProps {
  /** Trainer becomes the mode only when its form is submitted. */
  onSelectTrainer: () => void;
}

export function ModeSelector({ onSelectTrainer }: ModeSelectorProps) {
  const selectedMode = useAtomValue(modeAtom);
  const selectMode = useSetAtom(selectModeAtom);
  return (
    <SegmentedControl
      label="Mode"
      values={MODES}
      selectedValue={selectedMode}
      getLabel={(mode) => MODE_LABELS[mode]}
      onSelect={(mode) =>
        mode === "trainer" ? onSelectTrainer() : selectMode(mode)
      }
    />
  );
}
