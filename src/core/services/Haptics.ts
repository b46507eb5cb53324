import type { Accent } from "../../models/Meter";

/** A beat's accent, or the light tick of one wheel notch. */
export type HapticKind = Accent | "notch";

export interface HapticShape {
  /** From 0 to 1. */
  intensity: number;
  /** Distinguishes the kinds on motors without amplitude control. */
  durationMs: number;
}

export const HAPTIC_SHAPES: Record<HapticKind, HapticShape> = {
  strong: { intensity: 1, durationMs: 40 },
  normal: { intensity: 0.6, durationMs: 20 },
  silent: { intensity: 0.6, durationMs: 20 },
  notch: { intensity: 0.3, durationMs: 8 },
};

export interface Haptics {
  isSupported(): boolean;
  pulse(kind: HapticKind): void;
}
