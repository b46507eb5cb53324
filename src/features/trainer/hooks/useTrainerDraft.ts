import { useAtomValue } from "jotai";
import { useState } from "react";

import { engineStateAtom } from "../../../atoms/settingsAtoms";
import {
  formatTrainerForm,
  type TrainerFormValues,
} from "../../../core/trainer/trainerForm";
import { createDefaultTrainer } from "../../../models/Trainer";

/** Starts from the remembered ramp each time the sheet opens. */
export function useTrainerDraft() {
  const { trainer, bpm } = useAtomValue(engineStateAtom);
  const [values, setValues] = useState(() =>
    formatTrainerForm(trainer ?? createDefaultTrainer(bpm)),
  );

  function editValues(changes: Partial<TrainerFormValues>) {
    setValues((previous) => ({ ...previous, ...changes }));
  }

  return [values, editValues] as const;
}
