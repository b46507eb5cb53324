import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";

import { runBetweenBeatsAtom } from "../atoms/beatSchedulingAtoms";

/** Returns the function that opens the screen between two beats. */
export function useOpenScreen(
  name: "Meter" | "Presets" | "Settings" | "About",
) {
  const navigation = useNavigation();
  const runBetweenBeats = useSetAtom(runBetweenBeatsAtom);
  return () =>
    runBetweenBeats({ size: "large", run: () => navigation.navigate(name) });
}
