import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { noticeAtom, runNoticeActionAtom } from "../atoms/noticeAtoms";
import { Card } from "./Card";
import { radius, spacing } from "./spacing";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { MAX_COMPACT_FONT_SCALE } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

/** Each screen lays one out above its main action, so a notice never covers a control. */
export function NoticeBar() {
  const isFocused = useIsFocused();
  const notice = useAtomValue(noticeAtom);
  const runAction = useSetAtom(runNoticeActionAtom);
  useAnnouncement(isFocused ? notice?.message : undefined);

  if (!notice || !isFocused) {
    return null;
  }
  return (
    <Card testID="notice" color="inverseSurface" style={styles.bar}>
      <Text
        role="alert"
        variant="caption"
        color="inverseOnSurface"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {notice.message}
      </Text>
      <TextButton
        label={notice.actionLabel}
        color="inversePrimary"
        onPress={runAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.lg,
    borderRadius: radius.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
