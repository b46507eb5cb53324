import { useRef } from "react";

import type { TouchableProps } from "./Touchable";

/** A press event this soon after a finger lifted belongs to that touch. */
const MAX_PRESS_DELAY_MS = 100;

interface TouchDownHandlers {
  /** For every finger that lands, with the touch's own time on the uptime clock. */
  onTouchDown: (uptimeMs: number, fingerCount: number) => void;
  /** When the last finger lifts inside the control. */
  onTouchUp?: () => void;
  /** For a screen reader or a keyboard, which send no touch. */
  onActivate: (uptimeMs: number) => void;
}

/** Returns the props of a control that acts when a finger lands. */
export function useTouchDown({
  onTouchDown,
  onTouchUp,
  onActivate,
}: TouchDownHandlers): TouchableProps {
  const touchEndMs = useRef(-Infinity);
  return {
    isRepeatable: true,
    // `event.timeStamp` is the later time at which JavaScript handles the touch.
    onResponderStart: ({ nativeEvent }) =>
      onTouchDown(nativeEvent.timestamp, nativeEvent.touches.length),
    onResponderEnd: (event) => {
      touchEndMs.current = event.timeStamp;
    },
    onPress: (event) => {
      if (event.timeStamp - touchEndMs.current < MAX_PRESS_DELAY_MS) {
        onTouchUp?.();
      } else {
        onActivate(event.timeStamp);
      }
    },
  };
}
