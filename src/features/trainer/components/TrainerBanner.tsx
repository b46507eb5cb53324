import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { continueRampAtom, selectModeAtom } from "../../../atoms/modeAtoms";
import { isStoppedAtom } from "../../../atoms/playbackAtoms";
import {
  displayedRampProgressAtom,
  type RampProgress,
} from "../../../atoms/rampAtoms";
import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm, quantizeBpm } from "../../../core/tempo/bpm";
import { describeStep, getRampProgress } from "../../../core/trainer/ramp";
import type { Trainer } from "../../../models/Trainer";
import { Card } from "../../../ui/Card";
import { IconButton } from "../../../ui/IconButton";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { TextButton } from "../../../ui/TextButton";
import { Touchable } from "../../../ui/Touchable";

const END_LABELS = { hold: "holding", stop: "then stops" };

function describeRunningRamp(
  trainer: Trainer,
  { barInStep, nextBpm }: RampProgress,
): string {
  const nextStep =
    nextBpm === null
      ? END_LABELS[trainer.endBehaviour]
      : `next ${formatBpm(nextBpm)}`;
  return `Bar ${barInStep} of ${trainer.barsPerStep} · ${nextStep}`;
}

interface TrainerBannerProps {
  trainer: Trainer;
  onEdit: () => void;
}

export function TrainerBanner({ trainer, onEdit }: TrainerBannerProps) {
  const bpm = useAtomValue(displayedBpmAtom);
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const progress = useAtomValue(displayedRampProgressAtom);
  const isStopped = useAtomValue(isStoppedAtom);
  const selectMode = useSetAtom(selectModeAtom);
  const continueRamp = useSetAtom(continueRampAtom);
  const startBpm = quantizeBpm(trainer.startBpm, decimalBpm);
  const endBpm = quantizeBpm(trainer.endBpm, decimalBpm);
  const percent = 100 * getRampProgress(startBpm, endBpm, bpm);

  function describeStatus() {
    if (!progress) {
      return describeStep(trainer);
    }
    if (!isStopped) {
      return describeRunningRamp(trainer, progress);
    }
    const restart = `Play restarts at ${formatBpm(startBpm)}`;
    return progress.isFinished ? `Finished · ${restart}` : restart;
  }

  return (
    <Card testID="trainer-banner" style={styles.banner}>
      <Touchable
        accessibilityHint="Edits the ramp"
        onPress={onEdit}
        style={styles.details}
      >
        <Text variant="title" tabular>
          {bpm !== endBpm && `${formatBpm(bpm)} → `}
          {formatBpm(endBpm)} BPM
        </Text>
        <Text variant="caption" color="onSurfaceVariant" tabular>
          {describeStatus()}
        </Text>
        <Card color="outlineVariant" style={styles.progressTrack}>
          <Card
            color="primary"
            style={[styles.progress, { width: `${percent}%` }]}
          />
        </Card>
      </Touchable>
      {isStopped && progress && !progress.isFinished && (
        <TextButton label="Continue" onPress={continueRamp} />
      )}
      <IconButton
        icon="close"
        label="Exit Trainer"
        onPress={() => selectMode("standard")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center" },
  details: {
    flex: 1,
    gap: spacing.xxs,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progressTrack: { marginTop: spacing.xs, overflow: "hidden" },
  progress: { height: 4 },
});
