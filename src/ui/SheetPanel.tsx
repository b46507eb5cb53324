import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { memo, type ReactNode, useContext, useReducer } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "./Card";
import { DeferredMount } from "./DeferredMount";
import { IconButton } from "./IconButton";
import { SheetContext } from "./SheetContext";
import { radius, sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE, SCRIM_COLOR } from "./theme";
import { Touchable } from "./Touchable";
import { type Size, useLayoutSize } from "./useLayoutSize";

const SLIDE_ANIMATION = { duration: 220 };
const HEADER_HEIGHT = 60;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Its part that can overflow belongs in a `SheetBody`. */
  children: ReactNode;
}

/** Extends below the sheet, so that a resize never shows a gap under it. */
function Background({ style }: BottomSheetBackgroundProps) {
  const { height } = useWindowDimensions();
  return (
    <Card
      color="sheet"
      style={[style, styles.background, { bottom: -height }]}
    />
  );
}

function Header() {
  const { title, onClose } = useContext(SheetContext);
  return (
    <View style={styles.header}>
      <Card color="outline" style={styles.grabber} />
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

interface SlidingPanelProps extends Omit<SheetPanelProps, "title">, Size {
  onOpen: () => void;
}

/** Memoised, because each render of the library's sheet rebuilds its worklets and gestures. */
const SlidingPanel = memo(function SlidingPanel({
  width,
  height,
  onOpen,
  onClose,
  children,
}: SlidingPanelProps) {
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(
    insets.left,
    insets.right,
    (width - sizes.maxContentWidth) / 2,
  );
  const contentLayout = {
    // Not `topInset`: the library ignores a move to position 0, which the keyboard can cause.
    maxHeight: height - insets.top - spacing.sm - HEADER_HEIGHT,
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
  };
  return (
    <BottomSheet
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE_ANIMATION}
      backgroundComponent={Background}
      handleComponent={Header}
      // The library animates its over-drag padding for a second, with a layout pass in each frame.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // An attached sheet clips content that grows, until its height has caught up.
      detached
      // Only the header drags, so that no tap or slide in the content moves the sheet.
      enableContentPanningGesture={false}
      enablePanDownToClose
      onChange={onOpen}
      onClose={onClose}
      style={{ marginHorizontal }}
    >
      <DeferredMount>
        <BottomSheetView
          testID="sheet-content"
          style={[styles.content, contentLayout]}
        >
          {children}
        </BottomSheetView>
      </DeferredMount>
    </BottomSheet>
  );
});

export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? windowSize;
  const [hasOpened, markOpened] = useReducer(() => true, false);
  return (
    <GestureHandlerRootView testID="sheet-panel" onLayout={handleLayout}>
      {/* The library's backdrop works only once the sheet has slid in, and only by touch. */}
      <Touchable
        aria-label="Close sheet"
        onPress={onClose}
        style={styles.backdrop}
      />
      <SheetContext value={{ title, hasOpened, onClose }}>
        <DeferredMount>
          <SlidingPanel
            width={width}
            height={height}
            onOpen={markOpened}
            onClose={onClose}
          >
            {children}
          </SlidingPanel>
        </DeferredMount>
      </SheetContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: SCRIM_COLOR },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { justifyContent: "flex-end", height: HEADER_HEIGHT },
  grabber: { alignSelf: "center", width: 32, height: 4 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
