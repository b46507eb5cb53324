import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";

import { meterAtom } from "../../../atoms/setupAtoms";
import { formatMeter } from "../../../core/meter/meters";
import { Chip } from "../../../ui/Chip";

export function MeterChip() {
  const navigation = useNavigation();
  const label = formatMeter(useAtomValue(meterAtom));
  return (
    <Chip
      icon="metronome"
      label={label}
      aria-label={`Meter, ${label}`}
      onPress={() => navigation.navigate("Meter")}
    />
  );
}
