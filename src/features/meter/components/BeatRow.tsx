import { useAtomValue } from "jotai";

import { accentsAtom, groupingAtom } from "../../../atoms/setupAtoms";
import { BeatCell } from "./BeatCell";
import { BeatGrid } from "./BeatGrid";

interface BeatRowProps {
  cellHeight: number;
}

export function BeatRow({ cellHeight }: BeatRowProps) {
  const accents = useAtomValue(accentsAtom);
  const grouping = useAtomValue(groupingAtom);
  return (
    <BeatGrid
      accents={accents}
      grouping={grouping}
      cellHeight={cellHeight}
      Cell={BeatCell}
    />
  );
}
