import { View, type ViewProps } from "react-native";

import type { Range } from "../models/limits";

const ACTIONS = [
  { name: "increment", label: "Increase" },
  { name: "decrement", label: "Decrease" },
];

interface AdjustableProps extends ViewProps {
  label: string;
  value: number;
  valueText: string;
  range: Range;
  onAdjust: (direction: 1 | -1) => void;
}

/** Presents its children to a screen reader as one value to adjust. */
export function Adjustable({
  label,
  value,
  valueText,
  range,
  onAdjust,
  ...props
}: AdjustableProps) {
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      {...props}
    />
  );
}
