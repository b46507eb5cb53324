import { getClickTemplate } from "../../scripts/audio/clickTemplates";
import type { ClickLevel } from "../../scripts/audio/expectedClicks";
import type { Sound } from "../../src/models/Sound";
import { SOUNDS } from "../../src/models/Sound";
import type { SpectrumBin } from "./support/signalMeasures";
import {
  computeSpectrum,
  getBandShare,
  getCentroidHz,
  getEnergyDb,
  getPeak,
} from "./support/signalMeasures";

const SAMPLE_RATE = 48_000;
const FRAMES_PER_MS = SAMPLE_RATE / 1000;

function getClick(sound: Sound, level: ClickLevel) {
  return getClickTemplate(sound, level, SAMPLE_RATE);
}

async function getSpectrum(sound: Sound, level: ClickLevel) {
  return computeSpectrum(await getClick(sound, level), SAMPLE_RATE);
}

async function getLoudnessDb(sound: Sound, level: ClickLevel) {
  return getEnergyDb(await getClick(sound, level));
}

function getToneShare(spectrum: SpectrumBin[], hz: number) {
  return getBandShare(spectrum, hz - 60, hz + 60);
}

describe.each(SOUNDS)("%s", (sound) => {
  describe.each(["strong", "normal"] as const)("%s", (level) => {
    test("peaks within 1 ms", async () => {
      const click = await getClick(sound, level);
      expect(getPeak(click.subarray(0, FRAMES_PER_MS))).toBe(getPeak(click));
    });

    test("starts and ends without a step", async () => {
      const click = await getClick(sound, level);
      const endIndex = click.findLastIndex((sample) => sample !== 0);
      expect(click[0]).toBeCloseTo(0, 6);
      expect(
        getPeak(click.subarray(endIndex - FRAMES_PER_MS / 2)),
      ).toBeLessThan(1e-3);
    });

    test("lies in a phone speaker's band, with nothing above 16 kHz", async () => {
      const spectrum = await getSpectrum(sound, level);
      expect(getBandShare(spectrum, 600, 10_000)).toBeGreaterThan(0.9);
      expect(getBandShare(spectrum, 16_000, Infinity)).toBeLessThan(1e-5);
    });
  });

  test("strong is higher than normal", async () => {
    const strongHz = getCentroidHz(await getSpectrum(sound, "strong"));
    expect(strongHz).toBeGreaterThan(
      1.2 * getCentroidHz(await getSpectrum(sound, "normal")),
    );
  });

  test.each([
    { louder: "strong", softer: "normal", minDb: 3 },
    { louder: "normal", softer: "subdivision", minDb: 3 },
    { louder: "polyStrong", softer: "polyNormal", minDb: 1.5 },
  ] as const)(
    "$louder is louder than $softer",
    async ({ louder, softer, minDb }) => {
      expect(await getLoudnessDb(sound, louder)).toBeGreaterThan(
        minDb + (await getLoudnessDb(sound, softer)),
      );
    },
  );

  test("a strong click peaks within 6 dB of full scale", async () => {
    expect(getPeak(await getClick(sound, "strong"))).toBeGreaterThan(0.5);
  });
});

test("the sounds are within 1 dB of each other", async () => {
  const levelsDb = await Promise.all(
    SOUNDS.map((sound) => getLoudnessDb(sound, "normal")),
  );
  expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
});

test("Rim has no dominant pitch", async () => {
  const spectrum = await getSpectrum("rim", "normal");
  expect(
    Math.max(...spectrum.map(({ hz }) => getToneShare(spectrum, hz))),
  ).toBeLessThan(0.15);
});

test("8-bit has the harmonics of a square wave", async () => {
  const spectrum = await getSpectrum("bit8", "normal");
  const { hz } = spectrum.reduce((peak, bin) =>
    bin.share > peak.share ? bin : peak,
  );
  const getRelativePower = (harmonic: number) =>
    getToneShare(spectrum, harmonic * hz) / getToneShare(spectrum, hz);
  expect(getRelativePower(2)).toBeCloseTo(0, 2);
  expect(getRelativePower(3)).toBeCloseTo(1 / 9, 1);
});
