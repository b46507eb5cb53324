import { useAtomValue, useSetAtom } from "jotai";

import {
  switchDecimalsAtom,
  unroundedBpmAtom,
} from "../../../atoms/currentPresetAtoms";
import { formatBpm } from "../../../core/tempo/bpm";
import { TextButton } from "../../../ui/TextButton";

export function RestoreDecimalsButton() {
  const savedBpm = useAtomValue(unroundedBpmAtom);
  const switchDecimals = useSetAtom(switchDecimalsAtom);
  if (savedBpm === null) {
    return null;
  }
  return (
    <TextButton
      label={`Saved as ${formatBpm(savedBpm)} · Turn on decimals`}
      onPress={() => switchDecimals(true)}
    />
  );
}
