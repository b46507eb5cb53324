import type { DriftSpeed } from "../models/Drift";
import type { Mode } from "../models/EngineState";
import type { Sound } from "../models/Sound";

export const MODE_LABELS: Record<Mode, string> = {
  standard: "Standard",
  trainer: "Trainer",
  poly: "Polyrhythm",
  drift: "Drift",
};

export const SOUND_LABELS: Record<Sound, string> = {
  click: "Click",
  wood: "Wood",
  classic: "Classic",
  rim: "Rim",
  bit8: "8-bit",
};

export const DRIFT_SPEED_LABELS: Record<DriftSpeed, string> = {
  slow: "Slow",
  med: "Medium",
  fast: "Fast",
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
