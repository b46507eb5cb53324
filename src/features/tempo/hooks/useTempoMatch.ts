import { useAtomValue, useSetAtom } from "jotai";
import { useMemo, useState } from "react";

import {
  isRunAnchoredAtom,
  startPlaybackAtom,
} from "../../../atoms/playbackAtoms";
import { enterBpmAtom } from "../../../atoms/tempoAtoms";
import { fitBeat } from "../../../core/tempo/fitBeat";
import {
  addMatchTap,
  getNearestBeat,
  roundFit,
} from "../../../core/tempo/tempoMatch";

interface TapRun {
  timesMs: readonly number[];
  /** True once playback has started from these taps. The next tap then begins a new run. */
  isUsed: boolean;
}

export function useTempoMatch() {
  const isRunAnchored = useAtomValue(isRunAnchoredAtom);
  const enterBpm = useSetAtom(enterBpmAtom);
  const startPlayback = useSetAtom(startPlaybackAtom);
  const [{ timesMs, isUsed }, setTapRun] = useState<TapRun>({
    timesMs: [],
    isUsed: true,
  });
  const fit = useMemo(() => fitBeat(timesMs), [timesMs]);

  function addTap(uptimeMs: number) {
    setTapRun((run) => ({
      timesMs: addMatchTap(run.isUsed ? [] : run.timesMs, uptimeMs),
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
      setTapRun({ timesMs, isUsed: true });
    }
  }

  return {
    tapCount: timesMs.length,
    result: fit && roundFit(fit),
    isSynchronized: isRunAnchored && isUsed,
    addTap,
    applyTempo,
    startOnBeat,
  };
}

export type TempoMatch = ReturnType<typeof useTempoMatch>;
