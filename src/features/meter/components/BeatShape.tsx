import { StyleSheet, View } from "react-native";

import type { Accent } from "../../../models/Meter";
import { radius, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";

const APPEARANCES = {
  strong: {
    fillHeight: "100%",
    fill: "accentContainer",
    litFill: "accent",
    litText: "onAccent",
  },
  normal: {
    fillHeight: "50%",
    fill: "primaryContainer",
    litFill: "primary",
    litText: "onPrimary",
  },
  silent: {
    fillHeight: "0%",
    fill: "surface",
    litFill: "primary",
    litText: "onSurface",
  },
} as const;

/** Part of the touch target, so that there is no dead space between cells. */
export const BEAT_MARGIN = spacing.xxs;

export interface Beat {
  index: number;
  accent: Accent;
  startsGroup: boolean;
}

interface BeatShapeProps extends Beat {
  isLit?: boolean;
}

export function BeatShape({
  index,
  accent,
  startsGroup,
  isLit = false,
}: BeatShapeProps) {
  const { colors } = useTheme();
  const { fillHeight, fill, litFill, litText } = APPEARANCES[accent];
  const isOutlineOnly = accent === "silent" && !isLit;
  return (
    <View
      style={[
        styles.shape,
        !isOutlineOnly && { backgroundColor: colors.surface },
      ]}
    >
      <View
        style={[
          styles.fill,
          {
            height: fillHeight,
            backgroundColor: colors[isLit ? litFill : fill],
          },
        ]}
      />
      {isOutlineOnly && (
        <View
          style={[
            styles.border,
            styles.dashed,
            { borderColor: colors.outline },
          ]}
        />
      )}
      {isLit && (
        <View
          testID="beat-light"
          style={[styles.border, { borderColor: colors[litFill] }]}
        />
      )}
      {startsGroup && (
        <View
          style={[
            styles.groupMarker,
            {
              backgroundColor:
                isLit && accent === "strong"
                  ? colors.onAccent
                  : colors.onSurfaceVariant,
            },
          ]}
        />
      )}
      <Text
        variant="captionStrong"
        color={isLit ? litText : "onSurface"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.number}
      >
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: {
    flex: 1,
    margin: BEAT_MARGIN,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radius.md,
  },
  fill: { position: "absolute", bottom: 0, width: "100%" },
  border: {
    position: "absolute",
    inset: 0,
    borderWidth: 3,
    borderRadius: radius.md,
  },
  dashed: { borderWidth: 1, borderStyle: "dashed" },
  groupMarker: {
    position: "absolute",
    top: spacing.sm,
    width: 6,
    height: 6,
    borderRadius: radius.full,
  },
  number: { marginBottom: spacing.xs },
});
