import { useAtomValue } from "jotai";

import { meterAtom } from "../../../atoms/setupAtoms";
import { formatMeter } from "../../../core/meter/meters";
import { Chip } from "../../../ui/Chip";
import { useOpenScreen } from "../../../ui/useOpenScreen";

export function MeterChip() {
  const openMeter = useOpenScreen("Meter");
  const label = formatMeter(useAtomValue(meterAtom));
  return (
    <Chip
      icon="metronome"
      label={label}
      aria-label={`Meter, ${label}`}
      onPress={openMeter}
    />
  );
}
