import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { runBetweenBeatsAtom } from "../atoms/beatSchedulingAtoms";

/** Makes `goBack`, which Android's system Back also calls, close the screen between two beats. */
export function useDeferredBack(): void {
  const navigation = useNavigation();
  const runBetweenBeats = useSetAtom(runBetweenBeatsAtom);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        const { action } = event.data;
        // A POP can report a screen that iOS has already removed, so it cannot wait.
        if (action.type === "GO_BACK") {
          event.preventDefault();
          runBetweenBeats({
            size: "large",
            // An earlier Back may have closed the last screen during the wait.
            run: () => navigation.canGoBack() && navigation.dispatch(action),
          });
        }
      }),
    [navigation, runBetweenBeats],
  );
}
