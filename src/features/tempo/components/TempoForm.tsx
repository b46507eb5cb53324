import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom, enterBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm, parseBpm } from "../../../core/tempo/bpm";
import { BPM_RANGE } from "../../../models/limits";
import { Button } from "../../../ui/Button";
import { ErrorText } from "../../../ui/ErrorText";
import { Text } from "../../../ui/Text";
import { typography } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { useSheetAutoFocus } from "../../../ui/useSheetAutoFocus";
import { Keypad } from "./Keypad";

interface TempoFormProps {
  onDone: () => void;
}

export function TempoForm({ onDone }: TempoFormProps) {
  const { colors } = useTheme();
  const currentBpm = useAtomValue(displayedBpmAtom);
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const inputRef = useSheetAutoFocus();
  const [text, setText] = useState("");
  const [submittedText, setSubmittedText] = useState<string>();
  const bpm = parseBpm(text);
  const enablesDecimals =
    bpm.isValid && !decimalBpm && !Number.isInteger(bpm.value);

  function submitForm() {
    setSubmittedText(text);
    if (bpm.isValid) {
      enterBpm(bpm.value);
      onDone();
    }
  }

  return (
    <>
      <View>
        {/* An input, so that a hardware keyboard and paste work beside the keypad. */}
        <TextInput
          ref={inputRef}
          aria-label="Tempo in BPM"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitForm}
          placeholder={formatBpm(currentBpm, { padTenths: decimalBpm })}
          placeholderTextColor={colors.outline}
          inputMode="none"
          submitBehavior="submit"
          allowFontScaling={false}
          autoCorrect={false}
          caretHidden
          style={[styles.input, { color: colors.onSurface }]}
        />
        {!bpm.isValid && text === submittedText ? (
          <ErrorText message={bpm.message} centered />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" centered>
            {BPM_RANGE.min} to {BPM_RANGE.max} BPM
          </Text>
        )}
      </View>
      <Keypad
        onType={(character) => setText((previous) => previous + character)}
        onBackspace={() => setText((previous) => previous.slice(0, -1))}
      />
      <Button
        label={
          enablesDecimals
            ? `Set ${formatBpm(bpm.value)} and turn on decimals`
            : "Set tempo"
        }
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.display,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
