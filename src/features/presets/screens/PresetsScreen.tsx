import { useAtomValue } from "jotai";
import { useCallback, useState } from "react";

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
  const [openSheet, setOpenSheet] = useState<"save" | "menu" | null>(null);
  // Outlives `openSheet`, so that the menu keeps its content until its sheet has unmounted.
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const openMenu = useCallback((preset: Preset) => {
    setMenuPreset(preset);
    setOpenSheet("menu");
  }, []);

  return (
    <Screen
      scrollable={false}
      footer={
        <Button
          label="Save current"
          icon="plus"
          disabled={!isLoaded}
          onPress={() => setOpenSheet("save")}
        />
      }
    >
      {presets.length === 0 ? (
        <EmptyPresets isLoaded={isLoaded} />
      ) : (
        <PresetList presets={presets} onOpenMenu={openMenu} />
      )}
      <Sheet
        title="Save preset"
        isOpen={openSheet === "save"}
        onClose={closeSheet}
      >
        <SavePresetForm onDone={closeSheet} />
      </Sheet>
      {menuPreset && (
        <Sheet
          title={menuPreset.name}
          isOpen={openSheet === "menu"}
          onClose={closeSheet}
        >
          <PresetMenu preset={menuPreset} onDone={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
