import { useAtomValue, useSetAtom } from "jotai";
import type { PropsWithChildren } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import {
  displayedBpmAtom,
  isTempoLockedAtom,
  shiftBpmAtom,
} from "../../../atoms/tempoAtoms";
import { formatBpm, getBpmStep } from "../../../core/tempo/bpm";
import { BPM_RANGE } from "../../../models/limits";

const ACTIONS = [
  { name: "increment", direction: "Faster", stepCount: 1 },
  { name: "decrement", direction: "Slower", stepCount: -1 },
  { name: "incrementCoarse", direction: "Faster", stepCount: 10 },
  { name: "decrementCoarse", direction: "Slower", stepCount: -10 },
];

/** The wheel as screen readers operate it. */
export function TempoSlider({ children }: PropsWithChildren) {
  const bpm = useAtomValue(displayedBpmAtom);
  const step = getBpmStep(useAtomValue(decimalBpmAtom));
  const isLocked = useAtomValue(isTempoLockedAtom);
  const shiftBpm = useSetAtom(shiftBpmAtom);

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      shiftBpm(action.stepCount * step);
    }
  }

  return (
    <View
      testID="bpm-wheel"
      accessible
      role="slider"
      aria-label="Tempo"
      aria-disabled={isLocked}
      aria-valuemin={BPM_RANGE.min}
      aria-valuemax={BPM_RANGE.max}
      // The native prop is an integer; the text carries the tenths.
      aria-valuenow={Math.round(bpm)}
      aria-valuetext={`${formatBpm(bpm)} BPM`}
      accessibilityActions={ACTIONS.map(({ name, direction, stepCount }) => ({
        name,
        label: `${direction} by ${formatBpm(Math.abs(stepCount) * step)}`,
      }))}
      onAccessibilityAction={handleAction}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, overflow: "hidden" },
});
