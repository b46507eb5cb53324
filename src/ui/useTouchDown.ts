import { useRef } from "react";

import type { TouchableProps } from "./Touchable";

/** A press event this soon after a finger lifted belongs to that touch. */
const MAX_PRESS_DELAY_MS = 100;

interface TouchDownHandlers {
  /** For every finger that lands, with the touch's own time on the uptime clock. */
  onTouchDown: (uptimeMs: number, isFirstFinger: boolean) => void;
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
  const isHeld = useRef(false);
  return {
    isRepeatable: true,
    // `event.timeStamp` is the later time at which JavaScript handles the touch.
    onResponderStart: ({ nativeEvent: { timestamp, touches } }) => {
      // `touches` includes the fingers that rest elsewhere on the screen.
      onTouchDown(timestamp, !isHeld.current || touches.length === 1);
      isHeld.current = true;
    },
    onResponderEnd: (event) => {
      isHeld.current = event.nativeEvent.touches.length > 0;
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
