import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useRef } from "react";

import {
  currentPresetAtom,
  currentPresetIndexAtom,
} from "../../../atoms/currentPresetAtoms";
import { getCenteredOffset, type ListGeometry } from "../listGeometry";

/**
 * Scrolls to a preset that has become current, and keeps it in view when the rows or the
 * viewport change their height. Returns the list's `onContentSizeChange`.
 */
export function useRevealCurrentPreset(
  geometry: ListGeometry,
  getScrollOffset: () => number,
  scrollToOffset: (offset: number) => void,
) {
  const index = useAtomValue(currentPresetIndexAtom);
  const id = useAtomValue(currentPresetAtom)?.id;
  const hasContent = useRef(false);
  const previousLayout = useRef<ListGeometry & { id?: string }>(geometry);

  function handleLayoutChange() {
    // Android drops a scroll to content that has not been laid out yet.
    if (!hasContent.current) {
      return;
    }
    const previous = previousLayout.current;
    previousLayout.current = { ...geometry, id };
    const previousTop = index * previous.rowHeight - getScrollOffset();
    const wasInView = previousTop >= 0 && previousTop < previous.viewportHeight;
    const wasResized =
      geometry.rowHeight !== previous.rowHeight ||
      geometry.viewportHeight !== previous.viewportHeight;
    if (id !== undefined && (id !== previous.id || (wasInView && wasResized))) {
      scrollToOffset(getCenteredOffset(index, geometry));
    }
  }

  const handleViewportResize = useEffectEvent(handleLayoutChange);
  useEffect(() => handleViewportResize(), [geometry.viewportHeight]);

  return (_width: number, height: number) => {
    hasContent.current = height > 0;
    handleLayoutChange();
  };
}
