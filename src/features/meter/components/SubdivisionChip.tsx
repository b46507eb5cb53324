import { useAtomValue, useSetAtom } from "jotai";

import { editSetupAtom, subdivisionAtom } from "../../../atoms/setupAtoms";
import { type Subdivision, SUBDIVISIONS } from "../../../models/Meter";
import { type Choice, ChoiceChip } from "../../../ui/ChoiceChip";

const DESCRIPTIONS: Record<
  Subdivision,
  Required<Omit<Choice<Subdivision>, "value">>
> = {
  quarter: {
    title: "Quarter",
    caption: "1 click per beat",
    icon: "music-note-quarter",
  },
  eighth: {
    title: "Eighth",
    caption: "2 clicks per beat",
    icon: "music-note-eighth",
  },
  triplet: {
    title: "Triplet",
    caption: "3 clicks per beat",
    icon: "numeric-3",
  },
  sixteenth: {
    title: "Sixteenth",
    caption: "4 clicks per beat",
    icon: "music-note-sixteenth",
  },
  swing: {
    title: "Swing",
    caption: "2 clicks per beat, long then short",
    icon: "music-note-eighth-dotted",
  },
};

const CHOICES = SUBDIVISIONS.map((value) => ({
  value,
  ...DESCRIPTIONS[value],
}));

export function SubdivisionChip() {
  const selected = useAtomValue(subdivisionAtom);
  const editSetup = useSetAtom(editSetupAtom);
  return (
    <ChoiceChip
      title="Subdivision"
      icon={DESCRIPTIONS[selected].icon}
      choices={CHOICES}
      selectedValue={selected}
      onSelect={(subdivision) => editSetup({ subdivision })}
    />
  );
}
