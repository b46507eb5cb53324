import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";
import type { ColorRole } from "./theme";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getTestId?: (value: Value) => string;
  onSelect: (value: Value) => void;
  trackColor?: ColorRole;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  getTestId,
  onSelect,
  trackColor = "surface",
}: SegmentedControlProps<Value>) {
  return (
    <Card
      role="radiogroup"
      aria-label={label}
      color={trackColor}
      style={styles.track}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            testID={getTestId?.(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <Card
              color={isSelected ? "primaryContainer" : trackColor}
              style={styles.indicator}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimaryContainer" : "onSurfaceVariant"}
                centered
              >
                {getLabel(value)}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  indicator: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
  },
});
