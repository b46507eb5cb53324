import { Pressable, StyleSheet, Switch } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { Row } from "./Row";
import { useTheme } from "./ThemeProvider";

interface SwitchRowProps extends Omit<ListRowProps, "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function SwitchRow({
  value,
  onChange,
  testID,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row>
      {/* Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <Switch
        testID={testID}
        accessibilityLabel={rowProps.title}
        value={value}
        onValueChange={onChange}
        trackColor={{
          false: colors.outlineVariant,
          true: colors.primaryContainer,
        }}
        ios_backgroundColor={colors.outlineVariant}
        thumbColor={value ? colors.primary : colors.outline}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: "center" },
  label: { flex: 1 },
});
