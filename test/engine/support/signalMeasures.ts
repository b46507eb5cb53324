// Global lookups are slow inside Jest's sandbox.
const { abs, cos, log10, max, PI, sin } = Math;

export interface SpectrumBin {
  hz: number;
  /** Share of the signal's energy. */
  share: number;
}

const BIN_WIDTH_HZ = 20;

/** NaN if any sample is NaN. */
export function getPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = max(peak, abs(samples[index]));
  }
  return peak;
}

export function getEnergyDb(samples: Float32Array): number {
  return 10 * log10(samples.reduce((sum, sample) => sum + sample ** 2, 0));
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
        real += samples[index] * cos(step * index);
        imaginary += samples[index] * sin(step * index);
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
