import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clampToRange, type Range } from "../models/limits";
import { IconButton } from "./IconButton";
import { sizes } from "./spacing";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./theme";
import { useRepeatPress } from "./useRepeatPress";

const ADJUST_ACTIONS = [
  { name: "increment", label: "Increase" },
  { name: "decrement", label: "Decrease" },
];

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  unit?: string;
  /** Drawn behind the value. */
  background?: ReactNode;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range,
  unit = "",
  background,
  onChange,
}: StepperProps) {
  const shiftValue = (delta: number) =>
    onChange(clampToRange(value + delta, range));
  const decreaseProps = useRepeatPress(() => shiftValue(-1), value > range.min);
  const increaseProps = useRepeatPress(() => shiftValue(1), value < range.max);
  const valueText = `${value}${unit}`;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        style={styles.button}
        {...decreaseProps}
      />
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          shiftValue(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        style={styles.value}
      >
        <View style={styles.background}>{background}</View>
        <Text
          variant="title"
          tabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        style={styles.button}
        {...increaseProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  button: { flexShrink: 1 },
  value: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  background: { position: "absolute" },
});
