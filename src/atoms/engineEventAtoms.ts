import { atom } from "jotai";

import type { BeatEvent, EngineEvent } from "../core/services/ClickEngine";
import { clearBeatsAtom, lastBeatAtoms, pendingChangeAtom } from "./beatAtoms";
import { predictNextBeatAtom } from "./beatSchedulingAtoms";
import { recordDriftBeatAtom } from "./driftAtoms";
import {
  isPlayingAtom,
  playbackErrorAtom,
  resetRunAtom,
} from "./playbackAtoms";
import { finishRampAtom, recordRampBeatAtom } from "./rampAtoms";

const recordBeatAtom = atom(null, (get, set, beat: BeatEvent) => {
  if (beat.sub === 0) {
    set(lastBeatAtoms[beat.voice], beat);
  }
  if (!beat.startsBeat) {
    return;
  }
  set(predictNextBeatAtom, beat);
  // While a load is pending, the beats belong to the previous setup.
  if (get(pendingChangeAtom) !== "load") {
    set(recordRampBeatAtom, beat);
    set(recordDriftBeatAtom, beat);
  }
});

export const handleEngineEventAtom = atom(
  null,
  (get, set, event: EngineEvent) => {
    switch (event.type) {
      case "beat":
        set(recordBeatAtom, event);
        break;
      case "changeDeferred":
        set(pendingChangeAtom, event.change);
        break;
      case "changeApplied":
        set(clearBeatsAtom);
        break;
      case "failed":
        set(
          playbackErrorAtom,
          get(isPlayingAtom) ? "outputFailed" : "startFailed",
        );
        set(resetRunAtom, "stopped");
        break;
      case "stopped":
        if (event.isRampFinished) {
          set(finishRampAtom);
        }
        set(resetRunAtom, "stopped");
        break;
      case "interrupted":
        set(resetRunAtom, "stopped");
        break;
      case "barComplete":
        break;
    }
  },
);
