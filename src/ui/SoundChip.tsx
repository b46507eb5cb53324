import { SOUND_LABELS } from "../core/labels";
import { type Sound, SOUNDS } from "../models/Sound";
import { ChoiceChip } from "./ChoiceChip";

const CAPTIONS: Record<Sound, string> = {
  click: "Short and crisp",
  wood: "A struck block",
  classic: "A mechanical metronome",
  rim: "A side-stick with no pitch",
  bit8: "A square-wave blip",
};

const CHOICES = SOUNDS.map((value) => ({
  value,
  title: SOUND_LABELS[value],
  caption: CAPTIONS[value],
}));

interface SoundChipProps {
  title: string;
  sound: Sound;
  onSelect: (sound: Sound) => void;
}

export function SoundChip({ title, sound, onSelect }: SoundChipProps) {
  return (
    <ChoiceChip
      title={title}
      icon="volume-high"
      choices={CHOICES}
      selectedValue={sound}
      onSelect={onSelect}
    />
  );
}
