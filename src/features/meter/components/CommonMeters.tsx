import { StyleSheet, View } from "react-native";

import { COMMON_METERS, formatMeter } from "../../../core/meter/meters";
import type { Meter } from "../../../models/Meter";
import { Chip } from "../../../ui/Chip";
import { spacing } from "../../../ui/spacing";

interface CommonMetersProps {
  selectedMeter: Omit<Meter, "grouping">;
  onSelect: (meter: Meter) => void;
}

export function CommonMeters({ selectedMeter, onSelect }: CommonMetersProps) {
  return (
    <View role="radiogroup" aria-label="Common meters" style={styles.grid}>
      {COMMON_METERS.map((meter) => {
        const label = formatMeter(meter);
        const isSelected = label === formatMeter(selectedMeter);
        return (
          <Chip
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={label}
            isSelected={isSelected}
            onPress={() => onSelect(meter)}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // Four chips fit in a row, and a fifth does not.
  chip: { minWidth: "21%", paddingHorizontal: 0 },
});
