import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { radius, sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { useLayoutSize } from "./useLayoutSize";
import { SheetOpenedContext } from "./useSheetAutoFocus";

const SLIDE_ANIMATION = { duration: 220 };

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      accessibilityHint="Returns to the screen behind it"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <Card color="sheet" style={[style, styles.background]} />;
}

function Handle() {
  return <Card color="outline" style={styles.handle} />;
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
  return (
    <GestureHandlerRootView onLayout={handleLayout}>
      <BottomSheet
        // By default the sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE_ANIMATION}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        // Not `topInset`: the library ignores a move to position 0, which the keyboard can cause.
        maxDynamicContentSize={height - insets.top - spacing.sm}
        onChange={() => setHasOpened(true)}
        onClose={onClose}
        style={{ marginHorizontal }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <SheetOpenedContext value={hasOpened}>
              {children}
            </SheetOpenedContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignSelf: "center", width: 32, height: 4, marginTop: spacing.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.xs,
    paddingStart: spacing.lg,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
