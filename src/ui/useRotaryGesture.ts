import { usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  beginTracking,
  updateTracking,
  type WheelPoint,
} from "../core/tempo/wheelTracking";

interface RotaryGestureOptions {
  testID: string;
  diameter: number;
  degreesPerNotch: number;
  isEnabled?: boolean;
  onTurn: (stepCount: number) => void;
}

/** Tracks the finger on the UI thread and sends only whole steps to JavaScript. */
export function useRotaryGesture({
  testID,
  diameter,
  degreesPerNotch,
  isEnabled = true,
  onTurn,
}: RotaryGestureOptions) {
  const tracking = useSharedValue(beginTracking({ x: 0, y: 0 }));
  const rotationDegrees = useSharedValue(0);

  const normalizePoint = ({ x, y }: WheelPoint): WheelPoint => {
    "worklet";
    return { x: (2 * x) / diameter - 1, y: (2 * y) / diameter - 1 };
  };

  const handleBegin = (event: WheelPoint) => {
    "worklet";
    tracking.set(beginTracking(normalizePoint(event)));
  };

  const handleMove = (event: WheelPoint) => {
    "worklet";
    const previous = tracking.get();
    const next = updateTracking(
      previous,
      normalizePoint(event),
      degreesPerNotch,
    );
    tracking.set(next);
    rotationDegrees.set(
      rotationDegrees.get() + next.rotationDegrees - previous.rotationDegrees,
    );
    if (next.stepCount !== previous.stepCount) {
      scheduleOnRN(onTurn, next.stepCount - previous.stepCount);
    }
  };

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    minDistance: 1,
    maxPointers: 1,
    // On Android the pan also receives touches on a button that is drawn over it.
    cancelsJSResponder: false,
    onBegin: handleBegin,
    onActivate: handleMove,
    onUpdate: handleMove,
  });

  return { gesture, rotationDegrees };
}
