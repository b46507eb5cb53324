import { useAtomValue } from "jotai";
import { StyleSheet } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { describeRamp, describeRampDuration } from "../../../core/trainer/ramp";
import type { Trainer } from "../../../models/Trainer";
import { Card } from "../../../ui/Card";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

interface RampSummaryProps {
  /** Null while the form is invalid. The card stays, so the sheet does not jump during typing. */
  trainer: Trainer | null;
}

export function RampSummary({ trainer }: RampSummaryProps) {
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const hasTenths =
    trainer !== null &&
    ![trainer.startBpm, trainer.endBpm, trainer.step].every(Number.isInteger);
  return (
    <Card color="surfaceHigh" style={styles.card}>
      <Text variant="title">
        {trainer ? describeRamp(trainer) : "No ramp yet"}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {trainer
          ? describeRampDuration(trainer)
          : "Check the four numbers above"}
        {hasTenths &&
          !decimalBpm &&
          ". Plays whole tempos while Decimal BPM is off."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
