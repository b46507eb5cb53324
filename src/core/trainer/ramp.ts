import type { Trainer } from "../../models/Trainer";
import { formatCount } from "../labels";
import { formatBpm } from "../tempo/bpm";

export function describeStep({
  startBpm,
  endBpm,
  step,
  barsPerStep,
}: Trainer): string {
  if (startBpm === endBpm) {
    return "steady";
  }
  const sign = endBpm > startBpm ? "+" : "−";
  const interval = barsPerStep === 1 ? "bar" : `${barsPerStep} bars`;
  return `${sign}${formatBpm(step)} every ${interval}`;
}

/** For example "120 → 160, +4 every 2 bars". */
export function describeRamp(trainer: Trainer): string {
  return `${formatBpm(trainer.startBpm)} → ${formatBpm(trainer.endBpm)}, ${describeStep(trainer)}`;
}

function countBarsToEnd({
  startBpm,
  endBpm,
  step,
  barsPerStep,
}: Trainer): number {
  const distanceTenths = Math.round(Math.abs(endBpm - startBpm) * 10);
  return Math.ceil(distanceTenths / Math.round(step * 10)) * barsPerStep;
}

export function describeRampDuration(trainer: Trainer): string {
  const barCount = countBarsToEnd(trainer);
  const endBpm = formatBpm(trainer.endBpm);
  const arrival =
    barCount === 0
      ? `Stays at ${endBpm}`
      : `Reaches ${endBpm} after ${formatCount(barCount, "bar")}`;
  return trainer.endBehaviour === "stop"
    ? `${arrival}, stops after ${formatCount(barCount + trainer.barsPerStep, "bar")}`
    : arrival;
}

/** Returns 0 at `startBpm` and 1 at `endBpm`. A steady ramp is complete. */
export function getRampProgress(
  startBpm: number,
  endBpm: number,
  currentBpm: number,
): number {
  return startBpm === endBpm
    ? 1
    : Math.abs((currentBpm - startBpm) / (endBpm - startBpm));
}
