import { useAtomValue, useSetAtom } from "jotai";

import {
  editSetupAtom,
  meterDenAtom,
  subdivisionAtom,
} from "../../../atoms/setupAtoms";
import { capitalizeText } from "../../../core/labels";
import { getNoteName, getSubdivisionName } from "../../../core/meter/noteNames";
import { type Subdivision, SUBDIVISIONS } from "../../../models/Meter";
import { ChoiceChip } from "../../../ui/ChoiceChip";
import { SubdivisionIcon } from "./SubdivisionIcon";

function describeClicks(subdivision: Subdivision, cellName: string): string {
  return {
    quarter: `1 click per ${cellName}`,
    eighth: `2 clicks per ${cellName}`,
    triplet: `3 clicks per ${cellName}`,
    sixteenth: `4 clicks per ${cellName}`,
    swing: `2 clicks per ${cellName}, long then short`,
  }[subdivision];
}

export function SubdivisionChip() {
  const selected = useAtomValue(subdivisionAtom);
  const meterDen = useAtomValue(meterDenAtom);
  const editSetup = useSetAtom(editSetupAtom);
  const choices = SUBDIVISIONS.map((value) => ({
    value,
    title: capitalizeText(getSubdivisionName(value, meterDen)),
    caption: describeClicks(value, `${getNoteName(meterDen)} note`),
    icon: <SubdivisionIcon subdivision={value} meterDen={meterDen} />,
  }));
  return (
    <ChoiceChip
      title="Subdivision"
      icon={<SubdivisionIcon subdivision={selected} meterDen={meterDen} />}
      choices={choices}
      selectedValue={selected}
      onSelect={(subdivision) => editSetup({ subdivision })}
    />
  );
}
