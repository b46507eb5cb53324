// React Native provides this global, but its types omit it.
declare const performance: { now(): number };

/** The clock of touch events and of the engine's hosts. */
export function getUptimeMs(): number {
  return performance.now();
}
