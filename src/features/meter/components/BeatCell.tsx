import { useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { cycleAccentAtom } from "../../../atoms/setupAtoms";
import { Touchable } from "../../../ui/Touchable";
import { useBeatLight } from "../hooks/useBeatLight";
import { type Beat, BeatShape } from "./BeatShape";

export function BeatCell(beat: Beat) {
  const beatNumber = beat.index + 1;
  const isLit = useBeatLight(beatNumber);
  const cycleAccent = useSetAtom(cycleAccentAtom);
  return (
    <Touchable
      testID={`beat-cell-${beatNumber}`}
      aria-label={`Beat ${beatNumber}, ${beat.accent}${beat.startsGroup ? ", starts a group" : ""}`}
      accessibilityHint="Changes the accent"
      isRepeatable
      onPress={() => cycleAccent(beat.index)}
      style={styles.cell}
    >
      <BeatShape {...beat} isLit={isLit} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
