import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { View } from "react-native";

import { presetsAtom } from "../../../atoms/currentPresetAtoms";
import { deletePresetAtom } from "../../../atoms/presetDeletionAtoms";
import {
  movePresetAtom,
  overwritePresetAtom,
  renamePresetAtom,
} from "../../../atoms/presetEditAtoms";
import type { Preset } from "../../../models/Preset";
import { Button } from "../../../ui/Button";
import { ListButton } from "../../../ui/ListButton";
import { Text } from "../../../ui/Text";
import { PresetNameForm } from "./PresetNameForm";

interface PresetMenuProps {
  preset: Preset;
  onDone: () => void;
}

export function PresetMenu({ preset, onDone }: PresetMenuProps) {
  const presets = useAtomValue(presetsAtom);
  const renamePreset = useSetAtom(renamePresetAtom);
  const overwritePreset = useSetAtom(overwritePresetAtom);
  const movePreset = useSetAtom(movePresetAtom);
  const deletePreset = useSetAtom(deletePresetAtom);
  const [page, setPage] = useState<"actions" | "rename" | "overwrite">(
    "actions",
  );
  const [nameText, setNameText] = useState(preset.name);
  const index = presets.findIndex(({ id }) => id === preset.id);

  function runAndClose(action: () => void) {
    action();
    onDone();
  }

  switch (page) {
    case "rename":
      return (
        <PresetNameForm
          presetId={preset.id}
          text={nameText}
          onChangeText={setNameText}
          onSubmit={(name) => runAndClose(() => renamePreset(preset.id, name))}
        />
      );
    case "overwrite":
      return (
        <>
          <Text>
            Replace this preset with the current setup? This can’t be undone.
          </Text>
          <Button
            label="Overwrite"
            onPress={() => runAndClose(() => overwritePreset(preset.id))}
          />
          <Button label="Cancel" variant="tonal" onPress={onDone} />
        </>
      );
    case "actions":
      return (
        <View>
          <ListButton
            icon="pencil-outline"
            title="Rename"
            onPress={() => setPage("rename")}
          />
          <ListButton
            icon="content-save-outline"
            title="Overwrite with current setup"
            onPress={() => setPage("overwrite")}
          />
          <ListButton
            icon="arrow-up"
            title="Move up"
            disabled={index === 0}
            onPress={() => runAndClose(() => movePreset(index, index - 1))}
          />
          <ListButton
            icon="arrow-down"
            title="Move down"
            disabled={index === presets.length - 1}
            onPress={() => runAndClose(() => movePreset(index, index + 1))}
          />
          <ListButton
            icon="delete-outline"
            title="Delete"
            onPress={() => runAndClose(() => deletePreset(preset.id))}
          />
        </View>
      );
  }
}
