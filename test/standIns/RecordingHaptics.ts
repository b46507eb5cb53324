import type { Haptics, PulseKind } from "../../src/core/services/Haptics";

export class RecordingHaptics implements Haptics {
  readonly pulses: PulseKind[] = [];
  hasMotor = true;

  isSupported() {
    return this.hasMotor;
  }

  pulse(kind: PulseKind) {
    this.pulses.push(kind);
  }
}
