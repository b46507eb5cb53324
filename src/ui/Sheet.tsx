import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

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
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  const isMotionReduced = useReducedMotion();
  const isVisible = useDeferredMount(isOpen);
  return (
    <Modal
      aria-label={panelProps.title}
      visible={isVisible}
      onRequestClose={panelProps.onClose}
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
        onAccessibilityEscape={panelProps.onClose}
        style={styles.fill}
      >
        <TapShieldArea>
          <SheetPanel {...panelProps} />
        </TapShieldArea>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
