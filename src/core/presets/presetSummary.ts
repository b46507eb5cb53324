import type { EngineState } from "../../models/EngineState";
import { formatRatio } from "../../models/Poly";
import { DRIFT_SPEED_LABELS, MODE_LABELS } from "../labels";
import { formatMeter } from "../meter/meters";
import { countsQuarters, getTempoUnitName } from "../meter/noteNames";
import { formatBpm } from "../tempo/bpm";
import { describeRamp } from "../trainer/ramp";

/** For example "Standard · 127.3 BPM · 4/4". */
export function describeState(state: EngineState): string {
  const unit =
    state.mode === "poly" || countsQuarters(state)
      ? "BPM"
      : `BPM (${getTempoUnitName(state)})`;
  return `${MODE_LABELS[state.mode]} · ${formatBpm(state.bpm)} ${unit} · ${formatMeter(state)}`;
}

/** Returns null for Standard, which has no setup of its own. */
export function describeModeSetup({
  mode,
  trainer,
  poly,
  drift,
}: EngineState): string | null {
  switch (mode) {
    case "standard":
      return null;
    case "trainer":
      return trainer && describeRamp(trainer);
    case "poly":
      return poly && formatRatio(poly);
    case "drift":
      return (
        drift &&
        `±${drift.amountPercent}%, ${DRIFT_SPEED_LABELS[drift.speed].toLowerCase()}`
      );
  }
}
