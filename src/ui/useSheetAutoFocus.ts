import { createContext, useContext, useEffect, useRef } from "react";
import type { TextInputInstance } from "react-native";

export const SheetOpenedContext = createContext(false);

/**
 * Returns a ref for an input that takes the focus once its sheet has slid in.
 * `autoFocus` is too early: the input is still off screen, in an unfocused window.
 */
export function useSheetAutoFocus() {
  const inputRef = useRef<TextInputInstance>(null);
  const hasSheetOpened = useContext(SheetOpenedContext);

  useEffect(() => {
    if (hasSheetOpened) {
      inputRef.current?.focus();
    }
  }, [hasSheetOpened]);

  return inputRef;
}
