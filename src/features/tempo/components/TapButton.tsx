import { useAtomValue, useSetAtom } from "jotai";
import { useRef } from "react";
import { type GestureResponderEvent, StyleSheet } from "react-native";

import { isTempoLockedAtom, tapTempoAtom } from "../../../atoms/tempoAtoms";
import { Button } from "../../../ui/Button";

export function TapButton() {
  const isLocked = useAtomValue(isTempoLockedAtom);
  const tapTempo = useSetAtom(tapTempoAtom);
  const hasPressedIn = useRef(false);

  // The event's own timestamp excludes any delay on the JavaScript thread.
  function handlePressIn(event: GestureResponderEvent) {
    hasPressedIn.current = true;
    tapTempo(event.timeStamp);
  }

  // A screen reader activates the button without a press-in.
  function handlePress(event: GestureResponderEvent) {
    if (!hasPressedIn.current) {
      tapTempo(event.timeStamp);
    }
    hasPressedIn.current = false;
  }

  return (
    <Button
      testID="tap-button"
      label="Tap"
      aria-label="Tap tempo"
      variant="tonal"
      disabled={isLocked}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: "33%" },
});
