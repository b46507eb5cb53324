import { createContext, useContext, useEffect, useRef } from "react";
import type { ViewInstance } from "react-native";

export const RevealContext = createContext<
  ((view: ViewInstance) => void) | null
>(null);

/** Returns a ref for a view that its `ScrollArea` keeps in view, across resizes, while `isActive`. */
export function useScrollIntoView(isActive: boolean) {
  const viewRef = useRef<ViewInstance>(null);
  const revealView = useContext(RevealContext);

  useEffect(() => {
    if (isActive && viewRef.current) {
      revealView?.(viewRef.current);
    }
  }, [isActive, revealView]);

  return viewRef;
}
