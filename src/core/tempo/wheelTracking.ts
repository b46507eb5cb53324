export const NOTCHES_PER_TURN = 40;
export const DEGREES_PER_NOTCH = 360 / NOTCHES_PER_TURN;

/** More than half a notch, so a finger resting on an edge cannot toggle the value. */
const STEP_THRESHOLD_NOTCHES = 0.7;

/** Near the centre, the smallest movement is a large angle. */
const DEAD_ZONE_RADIUS = 0.35;

/** A larger angle between two samples means that the finger crossed the centre. */
const MAX_SAMPLE_DEGREES = 120;

/** Relative to the wheel's centre, in wheel radii, with y pointing down. */
export interface WheelPoint {
  x: number;
  y: number;
}

export interface WheelTracking {
  /** Angle of the previous sample, or null if it was in the dead zone. */
  fingerDegrees: number | null;
  /** Clockwise rotation since the touch began. */
  rotationDegrees: number;
  /** Signed number of steps since the touch began. */
  stepCount: number;
}

function getFingerDegrees({ x, y }: WheelPoint): number | null {
  "worklet";
  return Math.hypot(x, y) < DEAD_ZONE_RADIUS
    ? null
    : (Math.atan2(y, x) * 180) / Math.PI;
}

function getTurnDegrees(from: number | null, to: number | null): number {
  "worklet";
  if (from === null || to === null) {
    return 0;
  }
  const shortestTurn = ((to - from + 540) % 360) - 180;
  return Math.abs(shortestTurn) > MAX_SAMPLE_DEGREES ? 0 : shortestTurn;
}

export function beginTracking(point: WheelPoint): WheelTracking {
  "worklet";
  return {
    fingerDegrees: getFingerDegrees(point),
    rotationDegrees: 0,
    stepCount: 0,
  };
}

export function updateTracking(
  tracking: WheelTracking,
  point: WheelPoint,
  degreesPerNotch: number,
): WheelTracking {
  "worklet";
  const fingerDegrees = getFingerDegrees(point);
  const rotationDegrees =
    tracking.rotationDegrees +
    getTurnDegrees(tracking.fingerDegrees, fingerDegrees);
  const notchPosition = rotationDegrees / degreesPerNotch;
  let { stepCount } = tracking;
  while (Math.abs(notchPosition - stepCount) >= STEP_THRESHOLD_NOTCHES) {
    stepCount += Math.sign(notchPosition - stepCount);
  }
  return { fingerDegrees, rotationDegrees, stepCount };
}
