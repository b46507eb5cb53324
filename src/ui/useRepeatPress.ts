import { useFocusEffect } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { AppState } from "react-native";

import type { TouchableProps } from "./Touchable";
import { useTouchDown } from "./useTouchDown";

const HOLD_DELAY_MS = 400;
const INITIAL_INTERVAL_MS = 160;
const MIN_INTERVAL_MS = 30;
const INTERVAL_FACTOR = 0.92;

/** A finger that rolls stays within this distance of where it landed. */
const MAX_HOLD_DISTANCE = 56;

/** Returns the props of a button that steps once per tap, and ever faster while held. */
export function useRepeatPress(
  onStep: () => void,
  isEnabled: boolean,
): TouchableProps {
  const [holdPoint, setHoldPoint] = useState<{ x: number; y: number } | null>(
    null,
  );
  const hasRepeated = useRef(false);
  const endHold = useCallback(() => setHoldPoint(null), []);
  const runStep = useEffectEvent(onStep);

  if (holdPoint && !isEnabled) {
    setHoldPoint(null);
  }

  useFocusEffect(useCallback(() => endHold, [endHold]));

  useEffect(() => {
    if (!holdPoint) {
      return;
    }
    let timer = setTimeout(
      () => repeatStep(INITIAL_INTERVAL_MS),
      HOLD_DELAY_MS,
    );
    function repeatStep(intervalMs: number) {
      const nextIntervalMs = Math.max(
        MIN_INTERVAL_MS,
        intervalMs * INTERVAL_FACTOR,
      );
      timer = setTimeout(() => repeatStep(nextIntervalMs), intervalMs);
      hasRepeated.current = true;
      runStep();
    }
    const subscription = AppState.addEventListener("change", endHold);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [holdPoint, endHold]);

  const touchProps = useTouchDown({
    onTouchDown: () => {
      hasRepeated.current = false;
    },
    onTouchUp: () => {
      if (!hasRepeated.current) {
        onStep();
      }
    },
    onActivate: () => onStep(),
  });

  return {
    ...touchProps,
    disabled: !isEnabled,
    onPressIn: ({ nativeEvent }) =>
      setHoldPoint({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
    onTouchMove: ({
      nativeEvent: {
        touches: [touch],
      },
    }) => {
      if (
        holdPoint &&
        touch &&
        Math.hypot(touch.pageX - holdPoint.x, touch.pageY - holdPoint.y) >
          MAX_HOLD_DISTANCE
      ) {
        endHold();
      }
    },
    onHoverOut: endHold,
    onPressOut: endHold,
  };
}
