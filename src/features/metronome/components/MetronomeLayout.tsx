import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { NoticeBar } from "../../../ui/NoticeBar";
import { ScrollArea } from "../../../ui/ScrollArea";
import { sizes, spacing } from "../../../ui/spacing";
import { RestoreDecimalsButton } from "../../presets/components/RestoreDecimalsButton";
import { ModePanel } from "./ModePanel";
import { ModeSelector } from "./ModeSelector";
import { ModeTempoControl } from "./ModeTempoControl";
import { SetupChips } from "./SetupChips";
import { TopBar } from "./TopBar";
import { Transport } from "./Transport";

interface MetronomeLayoutProps {
  onEditTempo: () => void;
  onEditTrainer: () => void;
}

/** The controls that own a sheet keep their parent in both layouts, so a rotation closes none. */
export const MetronomeLayout = memo(function MetronomeLayout({
  onEditTempo,
  onEditTrainer,
}: MetronomeLayoutProps) {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > height;

  const modeControls = (
    <>
      <RestoreDecimalsButton />
      <ModeSelector onSelectTrainer={onEditTrainer} />
    </>
  );
  const tempoControl = (
    <ModeTempoControl onEditTempo={onEditTempo} onEditTrainer={onEditTrainer} />
  );

  return (
    <View
      role="main"
      style={[styles.columns, hasTwoColumns && styles.twoColumns]}
    >
      {hasTwoColumns && (
        <View style={[styles.column, styles.tempoColumn]}>
          <TopBar />
          <ScrollArea contentStyle={styles.content}>
            {modeControls}
            {tempoControl}
          </ScrollArea>
        </View>
      )}
      <View style={styles.column}>
        {!hasTwoColumns && <TopBar />}
        <ScrollArea contentStyle={styles.content}>
          {!hasTwoColumns && modeControls}
          <ModePanel onEditTrainer={onEditTrainer} />
          {!hasTwoColumns && tempoControl}
          <SetupChips />
        </ScrollArea>
        <NoticeBar />
        <Transport />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.xl,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
  twoColumns: { maxWidth: 1200, paddingTop: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  tempoColumn: { paddingBottom: spacing.sm },
  content: { gap: spacing.sm },
});
