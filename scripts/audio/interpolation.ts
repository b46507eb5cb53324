/** Twice the mixer's length and a different window, so it shares none of its errors. */
export const KERNEL_RADIUS = 16;

const GAUSSIAN_WIDTH = 3.4;

/** The weight of a sample `offset` frames away, in band-limited interpolation. */
export function getKernelWeight(offset: number): number {
  if (offset === 0) return 1;
  const angle = Math.PI * offset;
  return (
    (Math.exp(-0.5 * (offset / GAUSSIAN_WIDTH) ** 2) * Math.sin(angle)) / angle
  );
}
