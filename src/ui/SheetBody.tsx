import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { ScrollArea } from "./ScrollArea";
import { spacing } from "./spacing";

interface SheetBodyProps {
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SheetBody({
  footer,
  style,
  children,
}: PropsWithChildren<SheetBodyProps>) {
  return (
    <>
      <ScrollArea contentStyle={[styles.content, style]}>{children}</ScrollArea>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
