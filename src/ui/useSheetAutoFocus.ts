import { useContext, useEffect, useRef, useState } from "react";
import type { TextInputInstance } from "react-native";

import { SheetContext } from "./SheetContext";

/**
 * Returns the props of an input that takes the focus once it is laid out in an open sheet.
 * Any earlier, Android drops the command or shows no keyboard.
 */
export function useSheetAutoFocus() {
  const ref = useRef<TextInputInstance>(null);
  const { hasOpened } = useContext(SheetContext);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (hasOpened && hasLayout) {
      ref.current?.focus();
    }
  }, [hasOpened, hasLayout]);

  return { ref, onLayout: () => setHasLayout(true) };
}
