import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import type { TouchableProps } from "./Touchable";

const HOLD_DELAY_MS = 400;
const INITIAL_INTERVAL_MS = 160;
const MIN_INTERVAL_MS = 30;
const INTERVAL_FACTOR = 0.92;

/** Returns the props of a button that steps once per tap, and ever faster while held. */
export function useRepeatPress(
  onStep: () => void,
  isEnabled: boolean,
): TouchableProps {
  const [isRepeating, setIsRepeating] = useState(false);
  const stopRepeating = useCallback(() => setIsRepeating(false), []);
  const runStep = useEffectEvent(onStep);

  if (isRepeating && !isEnabled) {
    setIsRepeating(false);
  }

  useFocusEffect(useCallback(() => stopRepeating, [stopRepeating]));

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function repeatStep(intervalMs: number) {
      const nextIntervalMs = Math.max(
        MIN_INTERVAL_MS,
        intervalMs * INTERVAL_FACTOR,
      );
      timer = setTimeout(() => repeatStep(nextIntervalMs), intervalMs);
      runStep();
    }
    repeatStep(INITIAL_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", stopRepeating);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isRepeating, stopRepeating]);

  return {
    disabled: !isEnabled,
    delayLongPress: HOLD_DELAY_MS,
    onPress: () => onStep(),
    onLongPress: () => setIsRepeating(true),
    onPressOut: stopRepeating,
  };
}
