import { atom, useAtom } from "jotai";

import { engineStateAtom } from "../../../atoms/settingsAtoms";
import {
  formatTrainerForm,
  type TrainerFormValues,
} from "../../../core/trainer/trainerForm";
import type { EngineState } from "../../../models/EngineState";
import { createDefaultTrainer } from "../../../models/Trainer";

const draftAtom = atom<{
  baseState: EngineState;
  values: TrainerFormValues;
} | null>(null);

const valuesAtom = atom(
  (get): TrainerFormValues => {
    const state = get(engineStateAtom);
    const draft = get(draftAtom);
    return draft?.baseState === state
      ? draft.values
      : formatTrainerForm(state.trainer ?? createDefaultTrainer(state.bpm));
  },
  (get, set, changes: Partial<TrainerFormValues>) => {
    set(draftAtom, {
      baseState: get(engineStateAtom),
      values: { ...get(valuesAtom), ...changes },
    });
  },
);

/** Typed text outlives a dismissed sheet, until the setup that it was based on changes. */
export function useTrainerDraft() {
  return useAtom(valuesAtom);
}
