import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet } from "react-native";

import { nudgePlaybackAtom } from "../../../atoms/playbackAtoms";
import { displayedBpmAtom, enterBpmAtom } from "../../../atoms/tempoAtoms";
import { quantizeBpm } from "../../../core/tempo/bpm";
import { Chip } from "../../../ui/Chip";
import { Row } from "../../../ui/Row";

interface NudgeRowProps {
  /** A hidden row keeps its space, so that the pad above it never moves. */
  isVisible: boolean;
}

export function NudgeRow({ isVisible }: NudgeRowProps) {
  const bpm = useAtomValue(displayedBpmAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const nudgePlayback = useSetAtom(nudgePlaybackAtom);
  const shiftBpm = (deltaBpm: number) =>
    enterBpm(quantizeBpm(bpm + deltaBpm, true));
  const chipProps = { isRepeatable: true, disabled: !isVisible };
  return (
    <Row
      aria-hidden={!isVisible}
      style={[styles.row, !isVisible && styles.hidden]}
    >
      <Chip
        {...chipProps}
        testID="match-earlier"
        icon="chevron-double-left"
        label="Earlier"
        aria-label="Earlier"
        onPress={() => nudgePlayback(-1)}
      />
      <Chip
        {...chipProps}
        testID="match-later"
        icon="chevron-double-right"
        label="Later"
        aria-label="Later"
        onPress={() => nudgePlayback(1)}
      />
      <Chip
        {...chipProps}
        label="−0.1"
        aria-label="Slower by 0.1"
        onPress={() => shiftBpm(-0.1)}
      />
      <Chip
        {...chipProps}
        label="+0.1"
        aria-label="Faster by 0.1"
        onPress={() => shiftBpm(0.1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  hidden: { opacity: 0 },
});
