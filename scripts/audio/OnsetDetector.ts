const MIN_ONSET_LEVEL = 0.02;
const CLICK_DURATION_MS = 50;
const PEAK_WINDOW_MS = 5;

// Global lookups are slow inside Jest's sandbox.
const { abs, floor, max } = Math;

/** Finds clicks that do not overlap in streamed audio, to within 1 ms. */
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

    if (timeMs >= this.earliestOnsetMs && level > MIN_ONSET_LEVEL) {
      this.onsetTimesMs.push(timeMs);
      this.earliestOnsetMs = timeMs + CLICK_DURATION_MS;
    }
  }
}
