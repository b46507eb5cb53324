import { useSetAtom } from "jotai";

import { editDriftAtom } from "../../../atoms/setupAtoms";
import { DRIFT_SPEED_LABELS } from "../../../core/labels";
import {
  type Drift,
  DRIFT_SPEEDS,
  type DriftSpeed,
} from "../../../models/Drift";
import { DRIFT_PERCENT_RANGE } from "../../../models/limits";
import { ChoiceChip } from "../../../ui/ChoiceChip";

const AMOUNT_CHOICES = Array.from(
  { length: DRIFT_PERCENT_RANGE.max - DRIFT_PERCENT_RANGE.min + 1 },
  (_, index) => {
    const value = DRIFT_PERCENT_RANGE.min + index;
    return { value, title: `${value}%` };
  },
);

const SPEED_CAPTIONS: Record<DriftSpeed, string> = {
  slow: "Rises and falls in about 20 seconds",
  med: "Rises and falls in about 10 seconds",
  fast: "Rises and falls in about 5 seconds",
};

const SPEED_CHOICES = DRIFT_SPEEDS.map((value) => ({
  value,
  title: DRIFT_SPEED_LABELS[value],
  caption: SPEED_CAPTIONS[value],
}));

interface DriftChipsProps {
  drift: Drift;
}

export function DriftChips({ drift }: DriftChipsProps) {
  const editDrift = useSetAtom(editDriftAtom);
  return (
    <>
      <ChoiceChip
        title="Drift amount"
        icon="plus-minus"
        label={`Amount ${drift.amountPercent}%`}
        choices={AMOUNT_CHOICES}
        layout="grid"
        selectedValue={drift.amountPercent}
        onSelect={(amountPercent) => editDrift({ amountPercent })}
      />
      <ChoiceChip
        title="Drift speed"
        icon="sine-wave"
        label={`Speed ${DRIFT_SPEED_LABELS[drift.speed].toLowerCase()}`}
        choices={SPEED_CHOICES}
        selectedValue={drift.speed}
        onSelect={(speed) => editDrift({ speed })}
      />
    </>
  );
}
