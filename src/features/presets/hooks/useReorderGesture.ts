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
import { CARD_GAP, type ListGeometry, type Move } from "../listGeometry";

const AUTOSCROLL_ZONE_HEIGHT = 64;
const MAX_AUTOSCROLL_PER_MS = 0.9;

interface Drag extends Move {
  /** In the list's viewport. */
  fingerY: number;
  /** From the top of the dragged card to the finger. */
  fingerOffsetY: number;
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
  const draggedCardY = useSharedValue(0);
  // React state, so that one commit both reorders the rows and ends their shifts.
  const [move, setMove] = useState<Move | null>(null);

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
    const toIndex = clamp(Math.round(cardY / rowHeight), 0, rowCount - 1);
    if (toIndex !== drag.get()?.toIndex) {
      scheduleOnRN(setMove, { fromIndex: current.fromIndex, toIndex });
    }
    drag.set({ ...current, fingerY, toIndex });
    draggedCardY.set(fingerY - current.fingerOffsetY);
  };

  function finishDrag(fromIndex: number, toIndex: number) {
    movePreset(fromIndex, toIndex);
    setMove(null);
  }

  function scrollToOffset(offset: number) {
    scrollY.set(offset);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const gesture = usePanGesture({
    activeOffsetY: [-4, 4],
    // A sideways drag this near the edge is the system's back swipe.
    failOffsetX: [-12, 12],
    maxPointers: 1,
    onBegin: (event) => touchDownY.set(event.y),
    onActivate: (event) => {
      const contentY = scrollY.get() + touchDownY.get();
      const fromIndex = Math.floor(contentY / rowHeight);
      const isOnCard = contentY % rowHeight < rowHeight - CARD_GAP;
      if (isOnCard && fromIndex >= 0 && fromIndex < rowCount) {
        moveDrag(
          {
            fromIndex,
            toIndex: fromIndex,
            fingerY: event.y,
            fingerOffsetY: contentY % rowHeight,
          },
          event.y,
        );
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
        drag.set(null);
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
    autoscroll.setActive(move !== null);
  }, [autoscroll, move]);

  return {
    gesture,
    listRef,
    handleScroll,
    getScrollOffset: () => scrollY.get(),
    scrollToOffset,
    draggedCardY,
    move,
  };
}
