import { useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Sheet } from "../../../ui/Sheet";
import { TempoForm } from "../../tempo/components/TempoForm";
import { TrainerForm } from "../../trainer/components/TrainerForm";
import { MetronomeLayout } from "../components/MetronomeLayout";

export function MetronomeScreen() {
  const [openSheet, setOpenSheet] = useState<"tempo" | "trainer" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // The forms are outside the layout, so that rotating the phone keeps typed text.
  return (
    <SafeAreaView style={styles.screen}>
      <MetronomeLayout
        onEditTempo={() => setOpenSheet("tempo")}
        onEditTrainer={() => setOpenSheet("trainer")}
      />
      <Sheet title="Tempo" isOpen={openSheet === "tempo"} onClose={closeSheet}>
        <TempoForm onDone={closeSheet} />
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
