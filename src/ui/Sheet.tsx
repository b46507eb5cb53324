import { useSetAtom } from "jotai";
import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { runBetweenBeatsAtom } from "../atoms/beatSchedulingAtoms";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { TapShieldArea } from "./TapShield";
import { useDeferredMount } from "./useDeferredMount";

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * The native modal confines screen readers to the sheet and handles Android's
 * back gesture. It mounts its children on opening, which resets their state.
 */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const isMotionReduced = useReducedMotion();
  const isVisible = useDeferredMount(isOpen, "large");
  const runBetweenBeats = useSetAtom(runBetweenBeatsAtom);
  const closeSheet = () => runBetweenBeats({ size: "small", run: onClose });
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      onRequestClose={closeSheet}
      // A modal that fades out would swallow the next tap on the screen behind it.
      animationType={isVisible && !isMotionReduced ? "fade" : "none"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view would not receive the escape gesture.
        collapsable={false}
        onAccessibilityEscape={closeSheet}
        style={styles.fill}
      >
        {/* iOS renders a modal's children until it has been dismissed. */}
        <TapShieldArea>
          {isVisible && (
            <SheetPanel title={title} onClose={closeSheet}>
              {children}
            </SheetPanel>
          )}
        </TapShieldArea>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
