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
import { SheetBody } from "../../../ui/SheetBody";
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
  const lastIndex = presets.length - 1;
  const moves = [
    { icon: "arrow-collapse-up", title: "Move to top", toIndex: 0 },
    { icon: "arrow-up", title: "Move up", toIndex: Math.max(0, index - 1) },
    {
      icon: "arrow-down",
      title: "Move down",
      toIndex: Math.min(lastIndex, index + 1),
    },
    {
      icon: "arrow-collapse-down",
      title: "Move to bottom",
      toIndex: lastIndex,
    },
  ] as const;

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
        <SheetBody
          footer={
            <>
              <Button
                label="Overwrite"
                onPress={() => runAndClose(() => overwritePreset(preset.id))}
              />
              <Button label="Cancel" variant="neutral" onPress={onDone} />
            </>
          }
        >
          <Text>
            Replace “{preset.name}” with the current setup? This can’t be
            undone.
          </Text>
        </SheetBody>
      );
    case "actions":
      return (
        <SheetBody>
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
            {moves.map(({ icon, title, toIndex }) => (
              <ListButton
                key={title}
                icon={icon}
                title={title}
                disabled={toIndex === index}
                onPress={() => runAndClose(() => movePreset(index, toIndex))}
              />
            ))}
            <ListButton
              icon="delete-outline"
              title="Delete"
              onPress={() => runAndClose(() => deletePreset(preset.id))}
            />
          </View>
        </SheetBody>
      );
  }
}
