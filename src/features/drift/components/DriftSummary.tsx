import { StyleSheet, View } from "react-native";

import type { DriftRun } from "../../../core/drift/driftRun";
import { formatBpm } from "../../../core/tempo/bpm";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

interface DeviationProps {
  label: string;
  bpm: number;
  percent: number;
}

function Deviation({ label, bpm, percent }: DeviationProps) {
  return (
    <View accessible style={styles.deviation}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="title">
        {formatBpm(bpm, { padTenths: true })} BPM · {percent.toFixed(1)}%
      </Text>
    </View>
  );
}

interface DriftSummaryProps {
  run: DriftRun;
}

export function DriftSummary({ run }: DriftSummaryProps) {
  const { beatCount, deviationBpm, deviationPercent } = run;
  return (
    <View testID="drift-summary" style={styles.summary}>
      <View style={styles.deviations}>
        <Deviation
          label="Mean deviation"
          bpm={deviationBpm.sum / beatCount}
          percent={deviationPercent.sum / beatCount}
        />
        <Deviation
          label="Maximum deviation"
          bpm={deviationBpm.max}
          percent={deviationPercent.max}
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        These describe the click, not your playing.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  deviations: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  deviation: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
