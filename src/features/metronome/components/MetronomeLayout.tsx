import { useAtomValue } from "jotai";
import { useRef } from "react";
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { activePolyAtom } from "../../../atoms/setupAtoms";
import { isTempoLockedAtom } from "../../../atoms/tempoAtoms";
import { NoticeBar } from "../../../ui/NoticeBar";
import { sizes, spacing } from "../../../ui/spacing";
import { PolyrhythmCircle } from "../../polyrhythm/components/PolyrhythmCircle";
import { RestoreDecimalsButton } from "../../presets/components/RestoreDecimalsButton";
import { TempoControl } from "../../tempo/components/TempoControl";
import { ModePanel } from "./ModePanel";
import { ModeSelector } from "./ModeSelector";
import { SetupChips } from "./SetupChips";
import { TopBar } from "./TopBar";
import { Transport } from "./Transport";

const MIN_TWO_COLUMN_WIDTH = 640;

/** Below this height, at the default text size, the chips join the part that scrolls. */
const MIN_REGULAR_HEIGHT = 660;

/** Enough for Drift with 32 beats, at the default text size. */
const MAX_TWO_COLUMN_HEIGHT = 660;

function getBeatCellHeight(isCompact: boolean, hasTwoColumns: boolean): number {
  if (isCompact) {
    return sizes.touchTarget;
  }
  return hasTwoColumns ? 200 : 84;
}

interface MetronomeLayoutProps {
  onEditTempo: () => void;
  onEditTrainer: () => void;
}

export function MetronomeLayout({
  onEditTempo,
  onEditTrainer,
}: MetronomeLayoutProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const poly = useAtomValue(activePolyAtom);
  const isTempoLocked = useAtomValue(isTempoLockedAtom);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH || width > height;
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  const tempoControl = (
    <TempoControl
      overlay={poly && <PolyrhythmCircle poly={poly} />}
      onPressNumber={isTempoLocked ? onEditTrainer : onEditTempo}
    />
  );

  return (
    <View
      role="main"
      style={[
        styles.columns,
        hasTwoColumns && [
          styles.twoColumns,
          { maxHeight: MAX_TWO_COLUMN_HEIGHT * fontScale },
        ],
      ]}
    >
      {hasTwoColumns && <View style={styles.tempoColumn}>{tempoControl}</View>}
      <View style={styles.mainColumn}>
        <TopBar />
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          style={styles.setup}
          contentContainerStyle={styles.setupContent}
        >
          <RestoreDecimalsButton />
          <ModeSelector onSelectTrainer={onEditTrainer} />
          <ModePanel
            beatCellHeight={getBeatCellHeight(isCompact, hasTwoColumns)}
            onEditTrainer={onEditTrainer}
          />
          {isCompact && <SetupChips />}
        </ScrollView>
        {hasTwoColumns ? <View style={styles.spacer} /> : tempoControl}
        {!isCompact && <SetupChips />}
        <NoticeBar />
        <Transport />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.xl,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  twoColumns: { maxWidth: 1000 },
  tempoColumn: { flex: 1, paddingVertical: spacing.sm },
  mainColumn: { flex: 1, gap: spacing.sm },
  setup: { flexGrow: 0 },
  setupContent: { gap: spacing.sm },
  spacer: { flexGrow: 1 },
});
