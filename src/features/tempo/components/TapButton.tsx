import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { isTempoLockedAtom, tapTempoAtom } from "../../../atoms/tempoAtoms";
import { Button } from "../../../ui/Button";
import { useTouchDown } from "../../../ui/useTouchDown";

export function TapButton() {
  const isLocked = useAtomValue(isTempoLockedAtom);
  const tapTempo = useSetAtom(tapTempoAtom);
  const touchProps = useTouchDown({
    onTouchDown: tapTempo,
    onActivate: tapTempo,
  });
  return (
    <Button
      testID="tap-button"
      label="Tap"
      aria-label="Tap tempo"
      variant="neutral"
      disabled={isLocked}
      {...touchProps}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
