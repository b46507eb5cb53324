import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import {
  enqueueRenderAtom,
  type RenderSize,
} from "../atoms/beatSchedulingAtoms";

/** Follows `shouldMount`: to false at once, and to true in a commit of its own between two beats. */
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
