import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clampToRange, type Range } from "../models/limits";
import { Adjustable } from "./Adjustable";
import { IconButton } from "./IconButton";
import { sizes } from "./spacing";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./theme";
import { useRepeatPress } from "./useRepeatPress";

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
      <Adjustable
        label={label}
        value={value}
        valueText={valueText}
        range={range}
        onAdjust={shiftValue}
        style={styles.value}
      >
        {background}
        <View style={styles.label}>
          <Text
            variant="title"
            tabular
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {valueText}
          </Text>
        </View>
      </Adjustable>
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
  value: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  label: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
