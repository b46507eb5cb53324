import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";

import {
  activeDriftAtom,
  editSetupAtom,
  modeAtom,
  soundAtom,
} from "../../../atoms/setupAtoms";
import { SoundChip } from "../../../ui/SoundChip";
import { spacing } from "../../../ui/spacing";
import { DriftChips } from "../../drift/components/DriftChips";
import { MeterChip } from "../../meter/components/MeterChip";
import { SubdivisionChip } from "../../meter/components/SubdivisionChip";

export function SetupChips() {
  const mode = useAtomValue(modeAtom);
  const drift = useAtomValue(activeDriftAtom);
  const selectedSound = useAtomValue(soundAtom);
  const editSetup = useSetAtom(editSetupAtom);

  if (mode === "poly") {
    return null;
  }
  return (
    <>
      {drift && (
        <View style={styles.row}>
          <DriftChips drift={drift} />
        </View>
      )}
      <View style={styles.row}>
        <MeterChip />
        <SubdivisionChip />
        <SoundChip
          title="Sound"
          sound={selectedSound}
          onSelect={(sound) => editSetup({ sound })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
