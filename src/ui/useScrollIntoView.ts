import { createContext, use, useEffect, useRef } from "react";
import type { ViewInstance } from "react-native";

export const RevealContext = createContext<
  ((view: ViewInstance) => void) | null
>(null);

/** Returns a ref for a view that its `ScrollArea` keeps in view, across resizes, while `isActive`. */
export function useScrollIntoView(isActive: boolean) {
  const viewRef = useRef<ViewInstance>(null);
  // Conditional, so that a resize renders only the active view again.
  const revealView = isActive ? use(RevealContext) : null;

  useEffect(() => {
    if (viewRef.current) {
      revealView?.(viewRef.current);
    }
  }, [revealView]);

  return viewRef;
}
