import { useAtomValue } from "jotai";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom } from "../../../atoms/tempoAtoms";
import { formatBpm } from "../../../core/tempo/bpm";
import { typography } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import { useSheetAutoFocus } from "../../../ui/useSheetAutoFocus";

type TempoInputProps = Pick<
  TextInputProps,
  "value" | "onChangeText" | "onSubmitEditing"
>;

/** An input, so that a hardware keyboard and paste work beside the keypad. */
export function TempoInput(props: TempoInputProps) {
  const { colors } = useTheme();
  const currentBpm = useAtomValue(displayedBpmAtom);
  const padTenths = useAtomValue(decimalBpmAtom);
  const autoFocusProps = useSheetAutoFocus();
  return (
    <TextInput
      {...autoFocusProps}
      {...props}
      aria-label="Tempo in BPM"
      placeholder={formatBpm(currentBpm, { padTenths })}
      placeholderTextColor={colors.outline}
      inputMode="none"
      submitBehavior="submit"
      allowFontScaling={false}
      autoCorrect={false}
      caretHidden
      style={[styles.input, { color: colors.onSurface }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.display,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    padding: 0,
  },
});
