import type { Drift, DriftSample } from "../../models/Drift";
import { BPM_RANGE, clampToRange, type Range } from "../../models/limits";

export const GRAPH_WINDOW_MS = 30_000;

interface DeviationTotals {
  sum: number;
  max: number;
}

/** Its size is bounded: the summary needs only the totals. */
export interface DriftRun {
  /** The samples in the graph window, plus one before it so the line reaches the edge. */
  samples: readonly DriftSample[];
  beatCount: number;
  deviationBpm: DeviationTotals;
  deviationPercent: DeviationTotals;
}

export const EMPTY_DRIFT_RUN: DriftRun = {
  samples: [],
  beatCount: 0,
  deviationBpm: { sum: 0, max: 0 },
  deviationPercent: { sum: 0, max: 0 },
};

function addDeviation(
  totals: DeviationTotals,
  deviation: number,
): DeviationTotals {
  return { sum: totals.sum + deviation, max: Math.max(totals.max, deviation) };
}

export function addDriftSample(
  run: DriftRun,
  sample: DriftSample,
  targetBpm: number,
): DriftRun {
  const samples = [...run.samples, sample];
  const firstVisibleIndex = samples.findIndex(
    ({ t }) => t > sample.t - GRAPH_WINDOW_MS,
  );
  const deviationBpm = Math.abs(sample.bpm - targetBpm);
  return {
    samples: samples.slice(Math.max(0, firstVisibleIndex - 1)),
    beatCount: run.beatCount + 1,
    deviationBpm: addDeviation(run.deviationBpm, deviationBpm),
    deviationPercent: addDeviation(
      run.deviationPercent,
      (100 * deviationBpm) / targetBpm,
    ),
  };
}

/** The drift's limits, widened to include samples from an earlier target or amount. */
export function getGraphRange(
  { targetBpm, amountPercent }: Drift,
  samples: readonly DriftSample[],
): Range {
  const amountBpm = (targetBpm * amountPercent) / 100;
  const tempos = samples.map(({ bpm }) => bpm);
  return {
    min: clampToRange(Math.min(targetBpm - amountBpm, ...tempos), BPM_RANGE),
    max: clampToRange(Math.max(targetBpm + amountBpm, ...tempos), BPM_RANGE),
  };
}
