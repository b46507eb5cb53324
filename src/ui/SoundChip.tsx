import { useAtomValue } from "jotai";
import { useState } from "react";

import { isMutedAtom } from "../atoms/settingsAtoms";
import { SOUND_LABELS } from "../core/labels";
import { Chip } from "./Chip";
import { Sheet } from "./Sheet";
import { SoundForm, type SoundFormProps } from "./SoundForm";

export function SoundChip(props: Omit<SoundFormProps, "onDone">) {
  const isMuted = useAtomValue(isMutedAtom);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const label = SOUND_LABELS[props.sound];
  return (
    <>
      <Chip
        icon={isMuted ? "volume-off" : "volume-high"}
        label={label}
        aria-label={`${props.title}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={props.title} isOpen={isOpen} onClose={closeSheet}>
        <SoundForm {...props} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
