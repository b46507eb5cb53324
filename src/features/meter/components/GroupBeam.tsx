import { StyleSheet, View } from "react-native";

import { useTheme } from "../../../ui/ThemeProvider";
import { BEAT_MARGIN } from "./BeatShape";

const THICKNESS = 4;

export const BEAM_ROW_HEIGHT = THICKNESS + 2 * BEAT_MARGIN;

interface GroupBeamProps {
  startsGroup: boolean;
  endsGroup: boolean;
}

/** One cell's part of the beam that spans its group. */
export function GroupBeam({ startsGroup, endsGroup }: GroupBeamProps) {
  const { colors } = useTheme();
  const backgroundColor = startsGroup
    ? colors.onSurfaceVariant
    : colors.outlineVariant;
  return (
    <View
      style={[
        styles.beam,
        startsGroup && styles.start,
        endsGroup && styles.end,
        { backgroundColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  beam: { height: THICKNESS, marginVertical: BEAT_MARGIN },
  start: {
    marginStart: BEAT_MARGIN,
    borderTopStartRadius: THICKNESS / 2,
    borderBottomStartRadius: THICKNESS / 2,
  },
  end: {
    marginEnd: BEAT_MARGIN,
    borderTopEndRadius: THICKNESS / 2,
    borderBottomEndRadius: THICKNESS / 2,
  },
});
