import { type RefObject, useRef, useState } from "react";
import {
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from "react-native";

import { ErrorText } from "./ErrorText";
import { radius, spacing } from "./spacing";
import { Text } from "./Text";
import { type ColorRole, typography } from "./theme";
import { useTheme } from "./ThemeProvider";
import { useScrollIntoView } from "./useScrollIntoView";

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur" | "onChange"
> {
  label: string;
  error?: string;
  ref?: RefObject<TextInputInstance | null>;
}

function getBorderColor(hasError: boolean, isFocused: boolean): ColorRole {
  if (hasError) {
    return "error";
  }
  return isFocused ? "primary" : "outline";
}

export function TextField({
  label,
  error,
  ref,
  selectTextOnFocus,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const defaultRef = useRef<TextInputInstance>(null);
  const inputRef = ref ?? defaultRef;
  const [isFocused, setIsFocused] = useState(false);
  const [hasTyped, setHasTyped] = useState(false);
  const fieldRef = useScrollIntoView(isFocused);
  const borderColor = colors[getBorderColor(error !== undefined, isFocused)];
  return (
    <View ref={fieldRef} style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          { borderColor, outlineColor: borderColor },
          isFocused && styles.focused,
        ]}
      >
        <Text aria-hidden variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          cursorColor={colors.primary}
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setHasTyped(false);
          }}
          onChange={() => setHasTyped(true)}
          // Android selects again at the next layout, which typing can cause.
          selectTextOnFocus={selectTextOnFocus && !hasTyped}
          {...props}
          style={[styles.input, { color: colors.onSurface }]}
        />
      </Pressable>
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  focused: { outlineWidth: 1, outlineStyle: "solid", outlineOffset: -2 },
  input: {
    ...typography.input,
    padding: 0,
  },
});
