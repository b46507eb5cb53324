import { atom, useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { rampBeatAtom } from "../../../atoms/beatAtoms";
import { selectModeAtom } from "../../../atoms/modeAtoms";
import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm, quantizeBpm } from "../../../core/tempo/bpm";
import { describeStep, getRampProgress } from "../../../core/trainer/ramp";
import type { Trainer } from "../../../models/Trainer";
import { Card } from "../../../ui/Card";
import { IconButton } from "../../../ui/IconButton";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";

const END_LABELS = { hold: "holding", stop: "then stops" };

const barInStepAtom = atom(
  (get) => get(rampBeatAtom)?.trainer?.barInStep ?? null,
);
const nextBpmAtom = atom((get) => get(rampBeatAtom)?.trainer?.nextBpm ?? null);

interface TrainerBannerProps {
  trainer: Trainer;
  onEdit: () => void;
}

export function TrainerBanner({ trainer, onEdit }: TrainerBannerProps) {
  const bpm = useAtomValue(displayedBpmAtom);
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const barInStep = useAtomValue(barInStepAtom);
  const nextBpm = useAtomValue(nextBpmAtom);
  const selectMode = useSetAtom(selectModeAtom);

  const endBpm = quantizeBpm(trainer.endBpm, decimalBpm);
  const progress = getRampProgress(
    quantizeBpm(trainer.startBpm, decimalBpm),
    endBpm,
    bpm,
  );
  const nextStep =
    nextBpm === null
      ? END_LABELS[trainer.endBehaviour]
      : `next ${formatBpm(nextBpm)}`;
  return (
    <Card testID="trainer-banner" style={styles.banner}>
      <Touchable
        accessibilityHint="Edits the ramp"
        onPress={onEdit}
        style={styles.details}
      >
        <Text variant="title" tabular>
          {formatBpm(bpm)} → {formatBpm(endBpm)} BPM
        </Text>
        <Text variant="caption" color="onSurfaceVariant" tabular>
          {barInStep === null
            ? describeStep(trainer)
            : `Bar ${barInStep} of ${trainer.barsPerStep} · ${nextStep}`}
        </Text>
        <Card color="outlineVariant" style={styles.progressTrack}>
          <Card
            color="primary"
            style={[styles.progress, { width: `${progress * 100}%` }]}
          />
        </Card>
      </Touchable>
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
    paddingVertical: spacing.md,
  },
  progressTrack: { marginTop: spacing.xs, overflow: "hidden" },
  progress: { height: 4 },
});
