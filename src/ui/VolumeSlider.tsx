import Slider from "@react-native-community/slider";
import { useAtom } from "jotai";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { volumePercentAtom } from "../atoms/settingsAtoms";
import { clampToRange, VOLUME_PERCENT_RANGE } from "../models/limits";
import { Adjustable } from "./Adjustable";
import { Row } from "./Row";
import { sizes } from "./spacing";
import { Text } from "./Text";
import { useTheme } from "./ThemeProvider";

const STEP_PERCENT = 5;

export function VolumeSlider() {
  const { colors } = useTheme();
  const [volumePercent, setVolumePercent] = useAtom(volumePercentAtom);
  // Feeding each value back during a drag would make the thumb jump.
  const [thumbPercent, setThumbPercent] = useState(volumePercent);
  const valueText = volumePercent === 0 ? "Muted" : `${volumePercent}%`;

  function stepVolume(direction: 1 | -1) {
    const percent = clampToRange(
      volumePercent + direction * STEP_PERCENT,
      VOLUME_PERCENT_RANGE,
    );
    setVolumePercent(percent);
    setThumbPercent(percent);
  }

  // VoiceOver cannot adjust the library's own slider.
  return (
    <Adjustable
      label="Volume"
      value={volumePercent}
      valueText={valueText}
      range={VOLUME_PERCENT_RANGE}
      onAdjust={stepVolume}
    >
      <View aria-hidden>
        <Row style={styles.labels}>
          <Text>Volume</Text>
          <Text variant="title" tabular>
            {valueText}
          </Text>
        </Row>
        <Slider
          testID="volume-slider"
          minimumValue={VOLUME_PERCENT_RANGE.min}
          maximumValue={VOLUME_PERCENT_RANGE.max}
          step={STEP_PERCENT}
          value={thumbPercent}
          onSlidingComplete={setThumbPercent}
          onValueChange={(value) => setVolumePercent(Math.round(value))}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: "space-between" },
  slider: { height: sizes.touchTarget },
});
