import { dequal } from "dequal";
import { atom, useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { isWakeLockHeldAtom } from "../../../atoms/deviceAtoms";
import { isStoppedAtom } from "../../../atoms/playbackAtoms";
import { isMutedAtom } from "../../../atoms/settingsAtoms";
import { accentsAtom, modeAtom } from "../../../atoms/setupAtoms";
import { resizeAccents } from "../../../models/Meter";
import { Icon, type IconName } from "../../../ui/Icon";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";

const showsAccentHintAtom = atom((get) => {
  const accents = get(accentsAtom);
  return (
    get(isStoppedAtom) &&
    get(modeAtom) !== "poly" &&
    dequal(accents, resizeAccents([], accents.length))
  );
});

interface StatusProps {
  icon: IconName;
  text: string;
}

function Status({ icon, text }: StatusProps) {
  return (
    <View style={styles.status}>
      <Icon source={icon} size={14} />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

export function StatusLine() {
  const isMuted = useAtomValue(isMutedAtom);
  const isWakeLockHeld = useAtomValue(isWakeLockHeldAtom);
  const showsAccentHint = useAtomValue(showsAccentHintAtom);
  return (
    <View style={styles.line}>
      {isMuted && <Status icon="volume-off" text="Muted" />}
      {isWakeLockHeld && (
        <Status icon="cellphone-check" text="Screen stays on" />
      )}
      {showsAccentHint && !isMuted && !isWakeLockHeld && (
        <Status icon="gesture-tap" text="Tap a beat to change its accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserved while empty, so that Play never moves.
  line: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.md,
    height: 24,
  },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
