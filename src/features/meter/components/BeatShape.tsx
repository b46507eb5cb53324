import { StyleSheet, View } from "react-native";

import { clampToRange } from "../../../models/limits";
import type { Accent } from "../../../models/Meter";
import { radius, spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useTheme } from "../../../ui/ThemeProvider";
import type { Size } from "../../../ui/useLayoutSize";

/** `dotRatio` is relative to a strong beat's dot. */
const APPEARANCES = {
  strong: { dotRatio: 1, color: "accent", onColor: "onAccent" },
  normal: { dotRatio: 0.66, color: "primary", onColor: "onPrimary" },
  silent: { dotRatio: 0.66, color: "primary", onColor: "onPrimary" },
} as const;
const INSIDE_GROUP_DOT_RATIO = 0.34;

const STRONG_DOT_RANGE = { min: 20, max: 64 };
const DOT_TO_WIDTH_RATIO = 0.6;
const DOT_TO_HEIGHT_RATIO = 0.32;

/** Part of the touch target, so that there is no dead space between cells. */
export const BEAT_MARGIN = spacing.xxs;

export interface Beat {
  index: number;
  accent: Accent;
  startsGroup: boolean;
  isInsideGroup: boolean;
  size: Size;
}

interface BeatShapeProps extends Beat {
  isLit?: boolean;
}

function getDotDiameter({ accent, isInsideGroup, size }: Beat): number {
  const strongDiameter = clampToRange(
    Math.min(
      size.width * DOT_TO_WIDTH_RATIO,
      size.height * DOT_TO_HEIGHT_RATIO,
    ),
    STRONG_DOT_RANGE,
  );
  const ratio =
    accent === "normal" && isInsideGroup
      ? INSIDE_GROUP_DOT_RATIO
      : APPEARANCES[accent].dotRatio;
  return Math.round(strongDiameter * ratio);
}

export function BeatShape({ isLit = false, ...beat }: BeatShapeProps) {
  const { colors } = useTheme();
  const { color, onColor } = APPEARANCES[beat.accent];
  const dotColor = colors[isLit ? onColor : color];
  const diameter = getDotDiameter(beat);
  return (
    <View
      testID={isLit ? "beat-light" : undefined}
      style={[
        styles.shape,
        { backgroundColor: colors[isLit ? color : "surface"] },
      ]}
    >
      <View
        style={[
          styles.dot,
          { width: diameter, height: diameter, borderRadius: diameter / 2 },
          beat.accent === "silent"
            ? [styles.ring, { borderColor: isLit ? dotColor : colors.outline }]
            : { backgroundColor: dotColor },
        ]}
      />
      <Text
        variant="captionStrong"
        color={isLit ? onColor : "onSurfaceVariant"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {beat.index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Absolute, so that the dot's size never feeds back into the measured grid.
  shape: {
    position: "absolute",
    inset: BEAT_MARGIN,
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  dot: { marginVertical: "auto" },
  ring: { borderWidth: 2, borderStyle: "dashed" },
});
