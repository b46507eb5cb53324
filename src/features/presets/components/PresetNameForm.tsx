import { useAtomValue } from "jotai";
import { type PropsWithChildren, useState } from "react";

import { presetsAtom } from "../../../atoms/currentPresetAtoms";
import { deletedPresetsAtom } from "../../../atoms/presetDeletionAtoms";
import { parsePresetName } from "../../../core/presets/presetName";
import { Button } from "../../../ui/Button";
import { SheetBody } from "../../../ui/SheetBody";
import { TextField } from "../../../ui/TextField";
import { useSheetAutoFocus } from "../../../ui/useSheetAutoFocus";

interface PresetNameFormProps {
  /** The preset being renamed, whose own name is no clash. */
  presetId?: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (name: string) => void;
}

export function PresetNameForm({
  presetId,
  text,
  onChangeText,
  onSubmit,
  children,
}: PropsWithChildren<PresetNameFormProps>) {
  const presets = useAtomValue(presetsAtom);
  const deletedPresets = useAtomValue(deletedPresetsAtom);
  const autoFocusProps = useSheetAutoFocus();
  const [error, setError] = useState<string>();

  function editText(nextText: string) {
    onChangeText(nextText);
    setError(undefined);
  }

  function submitForm() {
    const takenNames = presets
      .filter(({ id }) => id !== presetId)
      .map(({ name }) => name);
    const deletedNames = deletedPresets.map(({ name }) => name);
    const name = parsePresetName(text, takenNames, deletedNames);
    setError(name.message);
    if (name.isValid) {
      onSubmit(name.value);
    }
  }

  return (
    <SheetBody footer={<Button label="Save" onPress={submitForm} />}>
      {children}
      <TextField
        {...autoFocusProps}
        label="Name"
        value={text}
        onChangeText={editText}
        onSubmitEditing={submitForm}
        submitBehavior="submit"
        enterKeyHint="done"
        selectTextOnFocus
        error={error}
      />
    </SheetBody>
  );
}
