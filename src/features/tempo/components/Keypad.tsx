import { StyleSheet, View } from "react-native";

import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/Row";
import { radius, sizes, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/ThemeProvider";
import { Touchable } from "../../../ui/Touchable";
import { useIsShortWindow } from "../../../ui/useIsShortWindow";

const BACKSPACE = "⌫";
const PORTRAIT_ROWS = ["123", "456", "789", `.0${BACKSPACE}`];
const LANDSCAPE_ROWS = [`12345${BACKSPACE}`, "67890."];
const KEY_LABELS: Record<string, string> = {
  ".": "Decimal point",
  [BACKSPACE]: "Backspace",
};

interface KeypadProps {
  onType: (character: string) => void;
  onBackspace: () => void;
}

export function Keypad({ onType, onBackspace }: KeypadProps) {
  const { colors } = useTheme();
  const rows = useIsShortWindow() ? LANDSCAPE_ROWS : PORTRAIT_ROWS;
  return (
    <View style={styles.keypad}>
      {rows.map((row) => (
        <Row key={row}>
          {Array.from(row, (key) => (
            <Touchable
              key={key}
              isRepeatable
              cancelable={false}
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => (key === BACKSPACE ? onBackspace() : onType(key))}
              style={[styles.key, { backgroundColor: colors.surfaceHigh }]}
            >
              {key === BACKSPACE ? (
                <Icon source="backspace-outline" color="onSurface" />
              ) : (
                <Text variant="input">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget + spacing.xs,
    borderRadius: radius.lg,
  },
});
