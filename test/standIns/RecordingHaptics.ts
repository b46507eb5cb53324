import type { HapticKind, Haptics } from "../../src/core/services/Haptics";

export class RecordingHaptics implements Haptics {
  readonly pulses: HapticKind[] = [];
  hasMotor = true;

  isSupported() {
    return this.hasMotor;
  }

  pulse(kind: HapticKind) {
    this.pulses.push(kind);
  }
}
