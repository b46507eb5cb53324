import { type PropsWithChildren, useCallback, useRef, useState } from "react";
import {
  type NativeScrollEvent,
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  View,
  type ViewInstance,
  type ViewStyle,
} from "react-native";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { sizes, spacing } from "./spacing";
import { useLayoutSize } from "./useLayoutSize";
import { RevealContext } from "./useScrollIntoView";

/** Native sizes are fractional. */
const TOLERANCE = 1;

interface ScrollAreaProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls only if its content overflows, and then shows that there is more below. */
export function ScrollArea({
  contentStyle,
  children,
}: PropsWithChildren<ScrollAreaProps>) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const scrollY = useRef(0);
  const [viewport, handleViewportLayout] = useLayoutSize();
  const [content, handleContentLayout] = useLayoutSize();
  /** The offset at which the content's end is in view, or 0 while it is not. */
  const [endOffset, setEndOffset] = useState(0);
  const viewportHeight = viewport?.height ?? Infinity;
  const maxOffset = (content?.height ?? 0) - viewportHeight;

  function handleScroll({ contentOffset: { y } }: NativeScrollEvent) {
    scrollY.current = y;
    setEndOffset(y >= maxOffset - TOLERANCE ? maxOffset : 0);
  }

  // Its identity changes with the sizes, which makes the active view reveal itself again.
  const revealView = useCallback(
    (view: ViewInstance) => {
      if (maxOffset <= 0 || !contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const minY = top + height + spacing.xl - viewportHeight;
        const y = Math.min(top, maxOffset, Math.max(minY, scrollY.current));
        scrollRef.current?.scrollTo({ y, animated: false });
      });
    },
    [maxOffset, viewportHeight],
  );

  return (
    <View style={styles.area}>
      <ScrollView
        ref={scrollRef}
        onLayout={handleViewportLayout}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        scrollEventThrottle={16}
        scrollEnabled={maxOffset > TOLERANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          ref={contentRef}
          onLayout={handleContentLayout}
          style={[styles.content, contentStyle]}
        >
          <RevealContext value={revealView}>{children}</RevealContext>
        </View>
      </ScrollView>
      {maxOffset > endOffset + TOLERANCE && (
        <Card testID="scroll-hint" color="inverseSurface" style={styles.hint}>
          <Icon
            source="chevron-down"
            color="inverseOnSurface"
            size={sizes.smallIcon}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  hint: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    paddingHorizontal: spacing.sm,
    pointerEvents: "none",
  },
});
