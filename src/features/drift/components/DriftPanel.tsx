import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { displayedDriftRunAtom } from "../../../atoms/driftAtoms";
import { isStoppedAtom } from "../../../atoms/playbackAtoms";
import type { Drift } from "../../../models/Drift";
import { Card } from "../../../ui/Card";
import { spacing } from "../../../ui/spacing";
import { useScrollIntoView } from "../../../ui/useScrollIntoView";
import { DriftGraph } from "./DriftGraph";
import { DriftSummary } from "./DriftSummary";

interface DriftPanelProps {
  drift: Drift;
}

export function DriftPanel({ drift }: DriftPanelProps) {
  const run = useAtomValue(displayedDriftRunAtom);
  const isStopped = useAtomValue(isStoppedAtom);
  const showsSummary = isStopped && run.beatCount > 0;
  const panelRef = useScrollIntoView(showsSummary);
  return (
    <View ref={panelRef}>
      <Card style={styles.card}>
        {showsSummary ? (
          <DriftSummary run={run} />
        ) : (
          <DriftGraph drift={drift} samples={run.samples} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the graph, so that the wheel keeps its size when the summary appears.
  card: {
    justifyContent: "center",
    minHeight: 104,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
