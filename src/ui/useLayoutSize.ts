import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until measured, and the handler for its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report zero; its last size is the one that it returns with.
    if (width > 0) {
      setSize((previous) =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }

  return [size, handleLayout] as const;
}
