import { useSetAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { startTrainerAtom } from "../../../atoms/modeAtoms";
import { parseTrainerForm } from "../../../core/trainer/trainerForm";
import { END_BEHAVIOURS } from "../../../models/Trainer";
import { Button } from "../../../ui/Button";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { SheetBody } from "../../../ui/SheetBody";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { TextField } from "../../../ui/TextField";
import { useIsShortWindow } from "../../../ui/useIsShortWindow";
import { useTrainerDraft } from "../hooks/useTrainerDraft";
import { RampSummary } from "./RampSummary";

const FIELDS = [
  { name: "startBpm", label: "Start BPM", inputMode: "decimal" },
  { name: "endBpm", label: "End BPM", inputMode: "decimal" },
  { name: "step", label: "Step", inputMode: "decimal" },
  { name: "barsPerStep", label: "Bars per step", inputMode: "numeric" },
] as const;

const END_BEHAVIOUR_LABELS = { hold: "Hold", stop: "Stop" };

interface TrainerFormProps {
  onDone: () => void;
}

export function TrainerForm({ onDone }: TrainerFormProps) {
  const startTrainer = useSetAtom(startTrainerAtom);
  const isShortWindow = useIsShortWindow();
  const [values, editValues] = useTrainerDraft();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { trainer, errors } = parseTrainerForm(values);

  function submitForm() {
    setWasSubmitted(true);
    if (trainer) {
      startTrainer(trainer);
      onDone();
    }
  }

  return (
    <SheetBody
      footer={<Button label="Start" icon="play" onPress={submitForm} />}
    >
      <View style={styles.fields}>
        {FIELDS.map(({ name, label, inputMode }) => (
          <View
            key={name}
            style={[styles.field, isShortWindow && styles.narrowField]}
          >
            <TextField
              label={label}
              inputMode={inputMode}
              selectTextOnFocus
              value={values[name]}
              onChangeText={(text) => editValues({ [name]: text })}
              error={wasSubmitted ? errors[name] : undefined}
            />
          </View>
        ))}
      </View>
      <View style={styles.endBehaviour}>
        <Text variant="caption" color="onSurfaceVariant">
          At the end
        </Text>
        <SegmentedControl
          label="At the end"
          trackColor="surfaceHigh"
          values={END_BEHAVIOURS}
          selectedValue={values.endBehaviour}
          getLabel={(endBehaviour) => END_BEHAVIOUR_LABELS[endBehaviour]}
          onSelect={(endBehaviour) => editValues({ endBehaviour })}
        />
      </View>
      <RampSummary trainer={trainer} />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: "40%" },
  narrowField: { flexBasis: "20%" },
  endBehaviour: { gap: spacing.xs },
});
