import { getKernelWeight, KERNEL_RADIUS } from "./interpolation";

// Global lookups are slow inside Jest's sandbox.
const { abs, cos, log10, max, PI, sin } = Math;

export interface SpectrumBin {
  hz: number;
  /** Share of the signal's energy. */
  share: number;
}

const BIN_WIDTH_HZ = 20;
const LEVEL_WINDOW_SECONDS = 0.1;
const TRUE_PEAK_OVERSAMPLING = 8;

/** NaN if any sample is NaN. */
export function getPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = max(peak, abs(samples[index] ?? 0));
  }
  return peak;
}

/** Includes the peaks between samples. */
export function getTruePeak(samples: Float32Array): number {
  let peak = 0;
  for (let phase = 0; phase < TRUE_PEAK_OVERSAMPLING; phase++) {
    const shifted = new Float32Array(samples.length);
    for (let tap = -KERNEL_RADIUS; tap <= KERNEL_RADIUS; tap++) {
      const weight = getKernelWeight(tap - phase / TRUE_PEAK_OVERSAMPLING);
      for (let index = 0; index < samples.length; index++) {
        shifted[index] =
          (shifted[index] ?? 0) + weight * (samples[index + tap] ?? 0);
      }
    }
    peak = max(peak, getPeak(shifted));
  }
  return peak;
}

/** The power gain of IEC 61672's A curve, which is 1 at 1 kHz. */
function getAWeight(hz: number): number {
  const getHighPass = (poleHz: number) => hz ** 2 / (hz ** 2 + poleHz ** 2);
  return (
    10 ** 0.2 *
    getHighPass(20.6) ** 2 *
    getHighPass(107.7) *
    getHighPass(737.9) *
    (1 - getHighPass(12_194)) ** 2
  );
}

/** A-weighted energy over 100 ms. Unweighted, a constant signal of 1 is 0 dB. */
export function getLevelDb(click: Float32Array, sampleRate: number): number {
  const energy = click.reduce((sum, sample) => sum + sample ** 2, 0);
  const weight = computeSpectrum(click, sampleRate).reduce(
    (sum, { hz, share }) => sum + share * getAWeight(hz),
    0,
  );
  return 10 * log10((energy * weight) / (LEVEL_WINDOW_SECONDS * sampleRate));
}

export function computeSpectrum(
  samples: Float32Array,
  sampleRate: number,
): SpectrumBin[] {
  const powers = Array.from(
    { length: sampleRate / 2 / BIN_WIDTH_HZ },
    (_, bin) => {
      const step = (2 * PI * bin * BIN_WIDTH_HZ) / sampleRate;
      let real = 0;
      let imaginary = 0;
      for (let index = 0; index < samples.length; index++) {
        const sample = samples[index] ?? 0;
        real += sample * cos(step * index);
        imaginary += sample * sin(step * index);
      }
      return real ** 2 + imaginary ** 2;
    },
  );
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power, bin) => ({
    hz: bin * BIN_WIDTH_HZ,
    share: power / total,
  }));
}

export function getBandShare(
  spectrum: SpectrumBin[],
  lowHz: number,
  highHz: number,
): number {
  return spectrum
    .filter(({ hz }) => hz >= lowHz && hz < highHz)
    .reduce((sum, { share }) => sum + share, 0);
}

export function getCentroidHz(spectrum: SpectrumBin[]): number {
  return spectrum.reduce((sum, { hz, share }) => sum + hz * share, 0);
}
