import { HAPTIC_SHAPES, type Haptics } from "../src/core/services/Haptics";

export const vibrationHaptics: Haptics = {
  // Desktop Chromium has the API but no motor.
  isSupported: () => "vibrate" in navigator && navigator.maxTouchPoints > 0,
  pulse: (kind) => navigator.vibrate(HAPTIC_SHAPES[kind].durationMs),
};
