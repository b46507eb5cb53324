import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { usePanGesture } from "react-native-gesture-handler";
import type Animated from "react-native-reanimated";
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { movePresetAtom } from "../../../atoms/presetEditAtoms";
import type { Preset } from "../../../models/Preset";

const AUTOSCROLL_ZONE_HEIGHT = 64;
const MAX_AUTOSCROLL_PER_MS = 0.9;

export interface Drag {
  fromIndex: number;
  toIndex: number;
  /** In the list's viewport. */
  fingerY: number;
  /** From the top of the dragged card to the finger. */
  fingerOffsetY: number;
}

interface ListGeometry {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
}

/** Returns -1 at the top edge, 1 at the bottom edge and 0 outside both zones. */
function getAutoscrollRate(fingerY: number, viewportHeight: number): number {
  "worklet";
  const depth =
    fingerY -
    clamp(
      fingerY,
      AUTOSCROLL_ZONE_HEIGHT,
      viewportHeight - AUTOSCROLL_ZONE_HEIGHT,
    );
  return clamp(depth / AUTOSCROLL_ZONE_HEIGHT, -1, 1);
}

/** One gesture serves the whole list, so a drag survives its row being virtualised away. */
export function useReorderGesture({
  rowCount,
  rowHeight,
  viewportHeight,
}: ListGeometry) {
  const movePreset = useSetAtom(movePresetAtom);
  const listRef = useAnimatedRef<Animated.FlatList<Preset>>();
  const scrollY = useSharedValue(0);
  const touchDownY = useSharedValue(0);
  const drag = useSharedValue<Drag | null>(null);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);

  const handleScroll = useAnimatedScrollHandler((event) => {
    // During a drag the autoscroll owns the offset, and these events lag behind it.
    if (!drag.get()) {
      scrollY.set(event.contentOffset.y);
    }
  });

  const moveDrag = (current: Drag, fingerY: number) => {
    "worklet";
    const cardY =
      scrollY.get() + clamp(fingerY, 0, viewportHeight) - current.fingerOffsetY;
    drag.set({
      ...current,
      fingerY,
      toIndex: clamp(Math.round(cardY / rowHeight), 0, rowCount - 1),
    });
  };

  function finishDrag(fromIndex: number, toIndex: number) {
    movePreset(fromIndex, toIndex);
    setDraggedIndex(null);
    drag.set(null);
  }

  const gesture = usePanGesture({
    activeOffsetY: [-4, 4],
    maxPointers: 1,
    onBegin: (event) => touchDownY.set(event.y),
    onActivate: (event) => {
      const contentY = scrollY.get() + touchDownY.get();
      const fromIndex = Math.floor(contentY / rowHeight);
      if (fromIndex >= 0 && fromIndex < rowCount) {
        moveDrag(
          {
            fromIndex,
            toIndex: fromIndex,
            fingerY: event.y,
            fingerOffsetY: contentY % rowHeight,
          },
          event.y,
        );
        scheduleOnRN(setDraggedIndex, fromIndex);
      }
    },
    onUpdate: (event) => {
      const current = drag.get();
      if (current) {
        moveDrag(current, event.y);
      }
    },
    onDeactivate: (event) => {
      const current = drag.get();
      if (current) {
        scheduleOnRN(
          finishDrag,
          current.fromIndex,
          event.canceled ? current.fromIndex : current.toIndex,
        );
      }
    },
  });

  const autoscroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (!current) {
      return;
    }
    const distance =
      getAutoscrollRate(current.fingerY, viewportHeight) *
      MAX_AUTOSCROLL_PER_MS *
      (timeSincePreviousFrame ?? 0);
    const maxScrollY = Math.max(0, rowCount * rowHeight - viewportHeight);
    scrollY.set(clamp(scrollY.get() + distance, 0, maxScrollY));
    scrollTo(listRef, 0, scrollY.get(), false);
    moveDrag(current, current.fingerY);
  }, false);

  useEffect(() => {
    autoscroll.setActive(draggedIndex !== null);
  }, [autoscroll, draggedIndex]);

  return { gesture, listRef, handleScroll, drag, draggedIndex };
}
