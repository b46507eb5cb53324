import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import type { RenderSize } from "../atoms/beatSchedulingAtoms";
import { enqueueRenderAtom } from "../atoms/renderQueueAtoms";

/** Follows `shouldMount`: to false at once, and to true in a queued commit between two beats. */
export function useDeferredMount(
  shouldMount: boolean,
  size: RenderSize,
): boolean {
  const enqueueRender = useSetAtom(enqueueRenderAtom);
  const [isMounted, setIsMounted] = useState(false);

  if (isMounted && !shouldMount) {
    setIsMounted(false);
  }

  useEffect(() => {
    if (shouldMount && !isMounted) {
      return enqueueRender({ size, run: () => setIsMounted(true) });
    }
  }, [enqueueRender, shouldMount, isMounted, size]);

  return isMounted;
}
