import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { enterBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm, parseBpm } from "../../../core/tempo/bpm";
import { BPM_RANGE } from "../../../models/limits";
import { Button } from "../../../ui/Button";
import { ErrorText } from "../../../ui/ErrorText";
import { SheetBody } from "../../../ui/SheetBody";
import { Text } from "../../../ui/Text";
import { useIsShortWindow } from "../../../ui/useIsShortWindow";
import { Keypad } from "./Keypad";
import { TempoInput } from "./TempoInput";

/** More than any valid tempo has, so that a mistake stays visible. */
const MAX_TEXT_LENGTH = 7;

interface TempoFormProps {
  onDone: () => void;
}

export function TempoForm({ onDone }: TempoFormProps) {
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const isShortWindow = useIsShortWindow();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const bpm = parseBpm(text);
  const enablesDecimals =
    bpm.isValid && !decimalBpm && !Number.isInteger(bpm.value);

  function editText(nextText: string) {
    if (nextText.trim().length > MAX_TEXT_LENGTH) {
      setError("That is too long for a tempo");
    } else {
      setText(nextText);
      setError(undefined);
    }
  }

  function submitForm() {
    setError(bpm.message);
    if (bpm.isValid) {
      enterBpm(bpm.value);
      onDone();
    }
  }

  return (
    <SheetBody
      style={isShortWindow && styles.columns}
      footer={
        <Button
          label={
            enablesDecimals
              ? `Set ${formatBpm(bpm.value)} and turn on decimals`
              : "Set tempo"
          }
          onPress={submitForm}
        />
      }
    >
      <View style={isShortWindow && styles.inputColumn}>
        <TempoInput
          value={text}
          onChangeText={editText}
          onSubmitEditing={submitForm}
        />
        {error ? (
          <ErrorText message={error} centered />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" centered>
            {BPM_RANGE.min} to {BPM_RANGE.max} BPM
          </Text>
        )}
      </View>
      <View style={isShortWindow && styles.keypadColumn}>
        <Keypad
          onType={(character) => editText(text + character)}
          onBackspace={() => editText(text.slice(0, -1))}
        />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "center" },
  inputColumn: { flex: 2 },
  keypadColumn: { flex: 3 },
});
