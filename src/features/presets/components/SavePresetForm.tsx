import { atom, useAtom, useAtomValue, useSetAtom } from "jotai";

import { unroundedStateAtom } from "../../../atoms/currentPresetAtoms";
import {
  isPresetLimitReachedAtom,
  savePresetAtom,
} from "../../../atoms/presetEditAtoms";
import { describeState } from "../../../core/presets/presetSummary";
import { MAX_PRESET_COUNT } from "../../../models/limits";
import { ErrorText } from "../../../ui/ErrorText";
import { Text } from "../../../ui/Text";
import { PresetNameForm } from "./PresetNameForm";

/** An atom, so that a typed name outlives a dismissed sheet. */
const nameDraftAtom = atom("");

interface SavePresetFormProps {
  onDone: () => void;
}

export function SavePresetForm({ onDone }: SavePresetFormProps) {
  const state = useAtomValue(unroundedStateAtom);
  const isLimitReached = useAtomValue(isPresetLimitReachedAtom);
  const [nameText, setNameText] = useAtom(nameDraftAtom);
  const savePreset = useSetAtom(savePresetAtom);

  function handleSubmit(name: string) {
    savePreset(name);
    setNameText("");
    onDone();
  }

  if (isLimitReached) {
    return (
      <ErrorText
        message={`Tactwell holds up to ${MAX_PRESET_COUNT.toLocaleString("en")} presets. Delete one to save another.`}
      />
    );
  }
  return (
    <PresetNameForm
      text={nameText}
      onChangeText={setNameText}
      onSubmit={handleSubmit}
    >
      <Text color="onSurfaceVariant">{describeState(state)}</Text>
    </PresetNameForm>
  );
}
