import { useAtomValue } from "jotai";
import { useState } from "react";

import { retainedPresetsAtom } from "../../../atoms/presetEditAtoms";
import { parsePresetName } from "../../../core/presets/presetName";
import type { Preset } from "../../../models/Preset";
import { Button } from "../../../ui/Button";
import { TextField } from "../../../ui/TextField";

interface PresetNameFormProps {
  /** The preset being renamed, whose own name is no clash. */
  preset?: Preset;
  onSubmit: (name: string) => void;
}

export function PresetNameForm({ preset, onSubmit }: PresetNameFormProps) {
  const retainedPresets = useAtomValue(retainedPresetsAtom);
  const [text, setText] = useState(preset?.name ?? "");
  const [error, setError] = useState<string>();

  function editText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitForm() {
    const takenNames = retainedPresets
      .filter(({ id }) => id !== preset?.id)
      .map(({ name }) => name);
    const name = parsePresetName(text, takenNames);
    setError(name.message);
    if (name.isValid) {
      onSubmit(name.value);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        onChangeText={editText}
        onSubmitEditing={submitForm}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        error={error}
      />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}
