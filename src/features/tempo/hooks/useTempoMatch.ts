import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";

import {
  isRunAnchoredAtom,
  startPlaybackAtom,
} from "../../../atoms/playbackAtoms";
import { enterBpmAtom } from "../../../atoms/tempoAtoms";
import {
  addMatchTap,
  getNearestBeat,
  getRunFit,
  type MatchTap,
  roundFit,
} from "../../../core/tempo/tempoMatch";

interface TapRun {
  taps: readonly MatchTap[];
  /** True once playback has started from these taps. The next tap then begins a new run. */
  isUsed: boolean;
}

export function useTempoMatch() {
  const isRunAnchored = useAtomValue(isRunAnchoredAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const startPlayback = useSetAtom(startPlaybackAtom);
  const [{ taps, isUsed }, setTapRun] = useState<TapRun>({
    taps: [],
    isUsed: true,
  });
  const fit = getRunFit(taps);

  function addTap(uptimeMs: number) {
    setTapRun((run) => ({
      taps: addMatchTap(run.isUsed ? [] : run.taps, uptimeMs),
      isUsed: false,
    }));
  }

  function applyTempo() {
    if (fit) {
      enterBpm(roundFit(fit).bpm);
    }
  }

  // The tempo is rounded, so the anchor is the fitted beat nearest to the present.
  function startOnBeat(uptimeMs: number) {
    if (fit) {
      applyTempo();
      void startPlayback({ anchor: getNearestBeat(fit, uptimeMs) });
      setTapRun({ taps, isUsed: true });
    }
  }

  return {
    tapCount: taps.length,
    result: fit && roundFit(fit),
    isSynchronized: isRunAnchored && isUsed,
    addTap,
    applyTempo,
    startOnBeat,
  };
}

export type TempoMatch = ReturnType<typeof useTempoMatch>;
