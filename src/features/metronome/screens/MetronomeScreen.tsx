import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Sheet } from "../../../ui/Sheet";
import { TempoTabs } from "../../tempo/components/TempoTabs";
import { TrainerForm } from "../../trainer/components/TrainerForm";
import { MetronomeLayout } from "../components/MetronomeLayout";

export function MetronomeScreen() {
  const [openSheet, setOpenSheet] = useState<"tempo" | "trainer" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  // Stable, so that opening a sheet does not render the layout again.
  const openTempoSheet = useCallback(() => setOpenSheet("tempo"), []);
  const openTrainerSheet = useCallback(() => setOpenSheet("trainer"), []);

  // The forms are outside the layout, so that rotating the phone keeps typed text.
  return (
    <SafeAreaView style={styles.screen}>
      <MetronomeLayout
        onEditTempo={openTempoSheet}
        onEditTrainer={openTrainerSheet}
      />
      <Sheet title="Tempo" isOpen={openSheet === "tempo"} onClose={closeSheet}>
        <TempoTabs onDone={closeSheet} />
      </Sheet>
      <Sheet
        title="Tempo Trainer"
        isOpen={openSheet === "trainer"}
        onClose={closeSheet}
      >
        <TrainerForm onDone={closeSheet} />
      </Sheet>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
