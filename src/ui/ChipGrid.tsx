import { StyleSheet, View } from "react-native";

import { Chip } from "./Chip";
import { spacing } from "./spacing";

interface ChipGridProps<Value> {
  label: string;
  choices: readonly { value: Value; title: string }[];
  selectedTitle: string;
  onSelect: (value: Value) => void;
}

export function ChipGrid<Value>({
  label,
  choices,
  selectedTitle,
  onSelect,
}: ChipGridProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(({ value, title }) => (
        <Chip
          key={title}
          role="radio"
          aria-checked={title === selectedTitle}
          label={title}
          isSelected={title === selectedTitle}
          onPress={() => onSelect(value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // Four chips fit in a row, and a fifth does not.
  chip: { minWidth: "21%", paddingHorizontal: 0 },
});
