import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useContext, useState } from "react";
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
import { useLayoutSize } from "./useLayoutSize";

const SLIDE_ANIMATION = { duration: 220 };
const HEADER_HEIGHT = 60;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Its part that can overflow belongs in a `SheetBody`. */
  children: ReactNode;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <Card color="sheet" style={[style, styles.background]} />;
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

export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const { width, height } = size ?? windowSize;
  const [hasOpened, setHasOpened] = useState(false);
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
    <GestureHandlerRootView onLayout={handleLayout}>
      {/* The library's backdrop works only once the sheet has slid in, and only by touch. */}
      <Touchable
        aria-label="Close sheet"
        onPress={onClose}
        style={styles.backdrop}
      />
      <SheetContext value={{ title, hasOpened, onClose }}>
        <BottomSheet
          // By default the sheet is one accessibility element, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE_ANIMATION}
          backgroundComponent={Background}
          handleComponent={Header}
          // Only the header drags, so that no tap or slide in the content moves the sheet.
          enableContentPanningGesture={false}
          enablePanDownToClose
          onChange={() => setHasOpened(true)}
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
