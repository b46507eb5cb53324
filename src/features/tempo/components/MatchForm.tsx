import { useAtomValue, useSetAtom } from "jotai";
import { StyleSheet, View } from "react-native";

import { stopPlaybackAtom } from "../../../atoms/playbackAtoms";
import { displayedBpmAtom } from "../../../atoms/tempoAtoms";
import { formatCount } from "../../../core/labels";
import { formatBpm } from "../../../core/tempo/bpm";
import { Button } from "../../../ui/Button";
import { Row } from "../../../ui/Row";
import { SheetBody } from "../../../ui/SheetBody";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../../ui/theme";
import { useIsShortWindow } from "../../../ui/useIsShortWindow";
import { type TempoMatch, useTempoMatch } from "../hooks/useTempoMatch";
import { MatchPad } from "./MatchPad";
import { NudgeRow } from "./NudgeRow";

function getTexts({ isSynchronized, tapCount, result }: TempoMatch) {
  if (isSynchronized) {
    return { status: "Playing in time", prompt: "Tap to match again" };
  }
  if (tapCount === 0) {
    return {
      status: "The longer you tap, the more exact it gets",
      prompt: "Tap along, starting on beat 1",
    };
  }
  const taps = formatCount(tapCount, "tap");
  return {
    status: result?.marginBpm
      ? `Within ${formatBpm(result.marginBpm)} BPM · ${taps}`
      : taps,
    prompt: "Keep tapping",
  };
}

interface MatchFormProps {
  onDone: () => void;
}

export function MatchForm({ onDone }: MatchFormProps) {
  const match = useTempoMatch();
  const playingBpm = useAtomValue(displayedBpmAtom);
  const stopPlayback = useSetAtom(stopPlaybackAtom);
  const isShortWindow = useIsShortWindow();
  const { isSynchronized, result } = match;
  const { status, prompt } = getTexts(match);
  const bpm = isSynchronized ? playingBpm : result?.bpm;
  const pad = (
    <MatchPad
      prompt={prompt}
      onTap={match.addTap}
      style={isShortWindow ? styles.column : styles.pad}
    />
  );

  function submitTempo() {
    match.applyTempo();
    onDone();
  }

  const footer = isSynchronized ? (
    <Row>
      <Button
        label="Done"
        variant="neutral"
        onPress={onDone}
        style={styles.secondaryButton}
      />
      <Button
        testID="match-play"
        label="Stop"
        icon="stop"
        variant="tonal"
        onPress={stopPlayback}
        style={styles.mainButton}
      />
    </Row>
  ) : (
    <Row>
      <Button
        label="Set tempo"
        variant="neutral"
        disabled={!result}
        onPress={submitTempo}
        style={styles.secondaryButton}
      />
      <Button
        testID="match-play"
        label="Play in time"
        icon="play"
        disabled={!result}
        onPress={(event) => match.startOnBeat(event.timeStamp)}
        style={styles.mainButton}
      />
    </Row>
  );

  return (
    <SheetBody footer={footer} style={styles.columns}>
      <View style={styles.column}>
        <View accessible>
          <Text
            testID="match-value"
            variant="display"
            color={bpm ? "onSurface" : "outline"}
            tabular
            centered
            allowFontScaling={false}
            style={isShortWindow && styles.smallValue}
          >
            {bpm ? formatBpm(bpm, { padTenths: true }) : "–"}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            tabular
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.status}
          >
            {status}
          </Text>
        </View>
        {!isShortWindow && pad}
        <NudgeRow isVisible={isSynchronized} />
      </View>
      {isShortWindow && pad}
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1, gap: spacing.sm },
  smallValue: { fontSize: 28 },
  // Fixed heights, so that the pad never moves while it is being tapped.
  status: { height: 21 },
  pad: { height: 168 },
  secondaryButton: { flex: 2 },
  mainButton: { flex: 3 },
});
