import { useAtomValue } from "jotai";
import { useState } from "react";

import { isRunAnchoredAtom } from "../../../atoms/playbackAtoms";
import { modeAtom } from "../../../atoms/setupAtoms";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { MatchForm } from "./MatchForm";
import { TempoForm } from "./TempoForm";

const TABS = ["type", "match"] as const;
const TAB_LABELS = { type: "Type", match: "Match a recording" };

interface TempoTabsProps {
  onDone: () => void;
}

export function TempoTabs({ onDone }: TempoTabsProps) {
  const canMatch = useAtomValue(modeAtom) === "standard";
  const isRunAnchored = useAtomValue(isRunAnchoredAtom);
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    canMatch && isRunAnchored ? "match" : "type",
  );
  return (
    <>
      {canMatch && (
        <SegmentedControl
          label="How to set the tempo"
          trackColor="surfaceHigh"
          values={TABS}
          selectedValue={tab}
          getLabel={(value) => TAB_LABELS[value]}
          getTestId={(value) => `${value}-tab`}
          onSelect={setTab}
        />
      )}
      {tab === "type" ? (
        <TempoForm onDone={onDone} />
      ) : (
        <MatchForm onDone={onDone} />
      )}
    </>
  );
}
