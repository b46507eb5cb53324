import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";

import { isWakeLockHeldAtom } from "../../../atoms/deviceAtoms";
import {
  isStoppedAtom,
  togglePlaybackAtom,
} from "../../../atoms/playbackAtoms";
import { Button } from "../../../ui/Button";
import { Icon } from "../../../ui/Icon";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { TapButton } from "../../tempo/components/TapButton";

export function Transport() {
  const isStopped = useAtomValue(isStoppedAtom);
  const isWakeLockHeld = useAtomValue(isWakeLockHeldAtom);
  const togglePlayback = useSetAtom(togglePlaybackAtom);
  return (
    <View>
      <View style={styles.buttons}>
        <TapButton />
        <Button
          testID="play-button"
          label={isStopped ? "Play" : "Stop"}
          icon={isStopped ? "play" : "stop"}
          onPress={togglePlayback}
          style={styles.playButton}
        />
      </View>
      <View style={styles.status}>
        {isWakeLockHeld && (
          <>
            <Icon source="cellphone-check" size={14} />
            <Text
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              Screen stays on
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  playButton: { flex: 1 },
  // Reserved while empty, so that Play never moves.
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    height: 28,
  },
});
