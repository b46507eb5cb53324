import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom, enterBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm, parseBpm } from "../../../core/tempo/bpm";
import { BPM_RANGE } from "../../../models/limits";
import { Button } from "../../../ui/Button";
import { ErrorText } from "../../../ui/ErrorText";
import { SheetBody } from "../../../ui/SheetBody";
import { Text } from "../../../ui/Text";
import { typography } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { useIsShortWindow } from "../../../ui/useIsShortWindow";
import { useSheetAutoFocus } from "../../../ui/useSheetAutoFocus";
import { Keypad } from "./Keypad";

/** More than any valid tempo has, so that a mistake stays visible. */
const MAX_TEXT_LENGTH = 7;

interface TempoFormProps {
  onDone: () => void;
}

export function TempoForm({ onDone }: TempoFormProps) {
  const { colors } = useTheme();
  const currentBpm = useAtomValue(displayedBpmAtom);
  const decimalBpm = useAtomValue(decimalBpmAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const isShortWindow = useIsShortWindow();
  const autoFocusProps = useSheetAutoFocus();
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
        {/* An input, so that a hardware keyboard and paste work beside the keypad. */}
        <TextInput
          {...autoFocusProps}
          aria-label="Tempo in BPM"
          value={text}
          onChangeText={editText}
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
  input: {
    ...typography.display,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    padding: 0,
  },
  columns: { flexDirection: "row", alignItems: "center" },
  inputColumn: { flex: 2 },
  keypadColumn: { flex: 3 },
});
