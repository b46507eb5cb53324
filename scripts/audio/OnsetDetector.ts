const MIN_ONSET_LEVEL = 0.02;
const MIN_RISE_RATIO = 1.3;
/** A noisy sound's level can rise again within this time of its onset. */
const MIN_ONSET_GAP_MS = 20;
/** The level to exceed is taken this many whole milliseconds back, before any attack. */
const REFERENCE_OFFSETS_MS = [2, 3, 4];
const PEAK_WINDOW_MS = 5;

// Global lookups are slow inside Jest's sandbox.
const { abs, floor, max } = Math;

/** Finds clicks at least 25 ms apart in streamed audio, by their rise in level, to within 1 ms. */
export class OnsetDetector {
  readonly onsetTimesMs: number[] = [];

  /** Peak level by whole millisecond. Silent ones are absent. */
  private readonly peaks = new Map<number, number>();
  private earliestOnsetMs = 0;

  constructor(private readonly sampleRate: number) {}

  addBlock(block: Float32Array, startFrame: number): void {
    for (let index = 0; index < block.length; index++) {
      const sample = block[index];
      if (sample) {
        this.addLevel(
          abs(sample),
          ((startFrame + index) * 1000) / this.sampleRate,
        );
      }
    }
  }

  /** The peak level of the 5 ms from `timeMs`. */
  getPeakAt(timeMs: number): number {
    let peak = 0;
    for (let offset = 0; offset < PEAK_WINDOW_MS; offset++) {
      peak = max(peak, this.getPeak(floor(timeMs) + offset));
    }
    return peak;
  }

  private getPeak(wholeMs: number): number {
    return this.peaks.get(wholeMs) ?? 0;
  }

  private addLevel(level: number, timeMs: number): void {
    const wholeMs = floor(timeMs);
    if (level <= this.getPeak(wholeMs)) return;
    this.peaks.set(wholeMs, level);

    const isOnset =
      timeMs >= this.earliestOnsetMs &&
      REFERENCE_OFFSETS_MS.every(
        (offset) =>
          level >
          MIN_RISE_RATIO * this.getPeak(wholeMs - offset) + MIN_ONSET_LEVEL,
      );
    if (isOnset) {
      this.onsetTimesMs.push(timeMs);
      this.earliestOnsetMs = timeMs + MIN_ONSET_GAP_MS;
    }
  }
}
