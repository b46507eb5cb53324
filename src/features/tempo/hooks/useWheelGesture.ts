import { useSetAtom } from "jotai";
import { usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { turnWheelAtom } from "../../../atoms/tempoAtoms";
import {
  beginTracking,
  updateTracking,
  type WheelPoint,
} from "../../../core/tempo/wheelTracking";

const INITIAL_ROTATION_DEGREES = 27;

/** Tracks the finger on the UI thread and sends only whole steps to JavaScript. */
export function useWheelGesture(diameter: number, isEnabled: boolean) {
  const turnWheel = useSetAtom(turnWheelAtom);
  const tracking = useSharedValue(beginTracking({ x: 0, y: 0 }));
  const rotationDegrees = useSharedValue(INITIAL_ROTATION_DEGREES);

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
    const next = updateTracking(previous, normalizePoint(event));
    tracking.set(next);
    rotationDegrees.set(
      rotationDegrees.get() + next.rotationDegrees - previous.rotationDegrees,
    );
    if (next.stepCount !== previous.stepCount) {
      scheduleOnRN(turnWheel, next.stepCount - previous.stepCount);
    }
  };

  const gesture = usePanGesture({
    testID: "bpm-wheel-gesture",
    enabled: isEnabled,
    minDistance: 1,
    maxPointers: 1,
    onBegin: handleBegin,
    onActivate: handleMove,
    onUpdate: handleMove,
  });

  return { gesture, rotationDegrees };
}
