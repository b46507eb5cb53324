import { useAtomValue } from "jotai";
import { useState } from "react";

import { presetsAtom } from "../../../atoms/currentPresetAtoms";
import { arePresetsLoadedAtom } from "../../../atoms/presetEditAtoms";
import type { Preset } from "../../../models/Preset";
import { Button } from "../../../ui/Button";
import { Screen } from "../../../ui/Screen";
import { Sheet } from "../../../ui/Sheet";
import { EmptyPresets } from "../components/EmptyPresets";
import { PresetList } from "../components/PresetList";
import { PresetMenu } from "../components/PresetMenu";
import { SavePresetForm } from "../components/SavePresetForm";

export function PresetsScreen() {
  const presets = useAtomValue(presetsAtom);
  const isLoaded = useAtomValue(arePresetsLoadedAtom);
  const [isSaving, setIsSaving] = useState(false);
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);

  function closeSheet() {
    setIsSaving(false);
    setMenuPreset(null);
  }

  return (
    <Screen
      scrollable={false}
      footer={
        <Button
          label="Save current"
          icon="plus"
          disabled={!isLoaded}
          onPress={() => setIsSaving(true)}
        />
      }
    >
      {presets.length === 0 ? (
        <EmptyPresets isLoaded={isLoaded} />
      ) : (
        <PresetList presets={presets} onOpenMenu={setMenuPreset} />
      )}
      <Sheet title="Save preset" isOpen={isSaving} onClose={closeSheet}>
        <SavePresetForm onDone={closeSheet} />
      </Sheet>
      <Sheet
        title={menuPreset?.name ?? ""}
        isOpen={menuPreset !== null}
        onClose={closeSheet}
      >
        {menuPreset && <PresetMenu preset={menuPreset} onDone={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
