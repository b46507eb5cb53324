import { useAtomValue } from "jotai";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { decimalBpmAtom } from "../../../atoms/settingsAtoms";
import { displayedBpmAtom, isTempoLockedAtom } from "../../../atoms/tempoAtoms";
import { formatBpm } from "../../../core/tempo/bpm";
import { clampToRange } from "../../../models/limits";
import { sizes } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTempoCaption } from "../hooks/useTempoCaption";

/** Font sizes relative to `width`, at which "399.9" just fits. */
const WHOLE_FONT_RATIO = 0.38;
const TENTHS_FONT_RATIO = 0.23;
const CAPTION_FONT_RATIO = 0.1;
const CAPTION_FONT_SIZE_RANGE = { min: 11, max: 15 };

interface TempoReadoutProps {
  width: number;
  onPress: () => void;
}

/** The text scales with the wheel instead of the system text size, so it stays inside the ring. */
export function TempoReadout({ width, onPress }: TempoReadoutProps) {
  const bpm = useAtomValue(displayedBpmAtom);
  const padTenths = useAtomValue(decimalBpmAtom);
  const isLocked = useAtomValue(isTempoLockedAtom);
  const captionLines = useTempoCaption();
  const bpmText = formatBpm(bpm, { padTenths });
  const [whole, tenths] = bpmText.split(".");
  const bpmAtPressIn = useRef<number | null>(null);

  // On Android, a turn of the wheel that begins on the number also ends as a press.
  function handlePress() {
    const hasTurned = !isLocked && (bpmAtPressIn.current ?? bpm) !== bpm;
    bpmAtPressIn.current = null;
    if (!hasTurned) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={`${bpmText} ${captionLines[0]}, ${isLocked ? "edit ramp" : "type a tempo"}`}
      onPressIn={() => {
        bpmAtPressIn.current = bpm;
      }}
      onPress={handlePress}
      style={[styles.readout, { width }]}
    >
      <Text
        testID="bpm-value"
        variant="display"
        tabular
        centered
        allowFontScaling={false}
        style={{ fontSize: width * WHOLE_FONT_RATIO }}
      >
        {whole}
        {tenths !== undefined && (
          <Text
            variant="display"
            color="primary"
            tabular
            allowFontScaling={false}
            style={{ fontSize: width * TENTHS_FONT_RATIO }}
          >
            .{tenths}
          </Text>
        )}
      </Text>
      {captionLines.map((line, index) => (
        <Text
          key={index}
          color="onSurfaceVariant"
          centered
          allowFontScaling={false}
          style={{
            fontSize: clampToRange(
              width * CAPTION_FONT_RATIO,
              CAPTION_FONT_SIZE_RANGE,
            ),
          }}
        >
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { justifyContent: "center", minHeight: sizes.touchTarget },
});
