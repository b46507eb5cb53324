import { getKernelWeight, KERNEL_RADIUS } from "./interpolation";

export interface ClickLocation {
  /** The fractional index in `samples` at which the template starts. */
  frame: number;
  /** Level relative to the template. It is near 1 only for a true match. */
  gain: number;
}

// In frames.
const SEARCH_RADIUS = 2;
const SEARCH_PRECISION = 1e-7;
const SLOPE_SPAN = 1e-3;

/** `samples` must extend this far beyond both ends of the click. */
export const MARGIN_FRAMES = SEARCH_RADIUS + KERNEL_RADIUS;

function correlateAt(
  samples: Float32Array,
  template: Float32Array,
  start: number,
): number {
  let sum = 0;
  for (let index = 0; index < template.length; index++) {
    sum += (template[index] ?? 0) * (samples[start + index] ?? 0);
  }
  return sum;
}

/** Finds the cross-correlation peak within `SEARCH_RADIUS` frames of `nearFrame`. */
export function locateClick(
  samples: Float32Array,
  template: Float32Array,
  nearFrame: number,
): ClickLocation {
  const centre = Math.round(nearFrame);
  const correlations = Array.from(
    { length: 2 * MARGIN_FRAMES + 1 },
    (_, index) =>
      correlateAt(samples, template, centre + index - MARGIN_FRAMES),
  );
  const interpolateAt = (lag: number) =>
    correlations.reduce(
      (sum, value, index) =>
        sum + value * getKernelWeight(index - MARGIN_FRAMES - lag),
      0,
    );

  let lag = 0;
  for (let step = SEARCH_RADIUS / 2; step > SEARCH_PRECISION; step /= 2) {
    const isRising =
      interpolateAt(lag + SLOPE_SPAN) > interpolateAt(lag - SLOPE_SPAN);
    lag += isRising ? step : -step;
  }
  return {
    frame: centre + lag,
    gain: interpolateAt(lag) / correlateAt(template, template, 0),
  };
}
