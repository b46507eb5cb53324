import { useAtomValue } from "jotai";
import { StyleSheet } from "react-native";

import { accentsAtom, groupingAtom } from "../../../atoms/setupAtoms";
import { BeatCell } from "./BeatCell";
import { BeatGrid } from "./BeatGrid";

export function BeatRow() {
  const accents = useAtomValue(accentsAtom);
  const grouping = useAtomValue(groupingAtom);
  return (
    <BeatGrid
      accents={accents}
      grouping={grouping}
      style={styles.row}
      Cell={BeatCell}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
});
