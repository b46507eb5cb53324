import { StyleSheet, View } from "react-native";

import { SOUND_LABELS } from "../core/labels";
import { type Sound, SOUNDS } from "../models/Sound";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { ListButton } from "./ListButton";
import { PlayButton } from "./PlayButton";
import { Row } from "./Row";
import { SheetBody } from "./SheetBody";
import { useIsShortWindow } from "./useIsShortWindow";
import { VolumeSlider } from "./VolumeSlider";

export interface SoundFormProps {
  title: string;
  sound: Sound;
  onSelect: (sound: Sound) => void;
  onDone: () => void;
}

export function SoundForm({ title, sound, onSelect, onDone }: SoundFormProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <SheetBody
      footer={
        <Row>
          <Button
            label="Done"
            variant="neutral"
            onPress={onDone}
            style={styles.doneButton}
          />
          <PlayButton testID="sound-play" />
        </Row>
      }
    >
      <View
        role="radiogroup"
        aria-label={title}
        style={isShortWindow && styles.grid}
      >
        {SOUNDS.map((value) => (
          <ListButton
            key={value}
            role="radio"
            aria-checked={value === sound}
            icon={
              value === sound ? (
                <Icon source="radiobox-marked" color="primary" />
              ) : (
                "radiobox-blank"
              )
            }
            title={SOUND_LABELS[value]}
            isRepeatable
            onPress={() => onSelect(value)}
            style={isShortWindow && styles.gridItem}
          />
        ))}
      </View>
      <VolumeSlider />
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  gridItem: { minWidth: "33%" },
  doneButton: { flex: 1 },
});
