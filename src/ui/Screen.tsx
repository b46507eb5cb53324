import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { DeferredMount } from "./DeferredMount";
import { NoticeBar } from "./NoticeBar";
import { ScrollArea } from "./ScrollArea";
import { sizes, spacing } from "./spacing";
import { useDeferredBack } from "./useDeferredBack";

const EDGES_BELOW_HEADER = ["left", "right", "bottom"] as const;

interface ScreenProps {
  /** Pass false if `children` is a list that scrolls, and defers its mount, itself. */
  scrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The body of a screen that has the navigator's header. */
export function Screen({ scrollable = true, footer, children }: ScreenProps) {
  const headerHeight = useHeaderHeight();
  useDeferredBack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}
    >
      <SafeAreaView edges={EDGES_BELOW_HEADER} style={styles.fill}>
        <View role="main" style={styles.column}>
          {scrollable ? (
            <ScrollArea contentStyle={styles.content}>
              <DeferredMount>{children}</DeferredMount>
            </ScrollArea>
          ) : (
            children
          )}
          <View style={styles.footer}>
            <NoticeBar />
            {footer}
          </View>
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxContentWidth,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
