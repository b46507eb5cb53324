import { getClickTemplate } from "../../scripts/audio/clickTemplates";
import type { ClickLevel } from "../../scripts/audio/expectedClicks";
import { renderAudio } from "../../scripts/audio/renderAudio";
import type { SpectrumBin } from "../../scripts/audio/signalMeasures";
import {
  computeSpectrum,
  getBandShare,
  getCentroidHz,
  getLevelDb,
  getPeak,
} from "../../scripts/audio/signalMeasures";
import type { Sound } from "../../src/models/Sound";
import { SOUNDS } from "../../src/models/Sound";

const SAMPLE_RATE = 48_000;
const FRAMES_PER_MS = SAMPLE_RATE / 1000;

function getClick(sound: Sound, level: ClickLevel) {
  return getClickTemplate(sound, level, SAMPLE_RATE);
}

async function getSpectrum(sound: Sound, level: ClickLevel) {
  return computeSpectrum(await getClick(sound, level), SAMPLE_RATE);
}

async function getLoudnessDb(sound: Sound, level: ClickLevel) {
  return getLevelDb(await getClick(sound, level), SAMPLE_RATE);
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

  describe.each([8000, 16_000, 44_100, 48_000])("at %i Hz", (sampleRate) => {
    const getClickAtRate = (level: ClickLevel) =>
      getClickTemplate(sound, level, sampleRate);
    const getPitchHz = async (level: ClickLevel) =>
      getCentroidHz(computeSpectrum(await getClickAtRate(level), sampleRate));

    test.each([
      ["strong", "normal"],
      ["normal", "subdivision"],
      ["countIn", "normal"],
      ["polyCountIn", "polyNormal"],
    ] as const)("%s is higher than %s", async (higher, lower) => {
      expect(await getPitchHz(higher)).toBeGreaterThan(
        1.2 * (await getPitchHz(lower)),
      );
    });

    test("strong is at least 2 dB louder than normal", async () => {
      expect(
        getLevelDb(await getClickAtRate("strong"), sampleRate),
      ).toBeGreaterThan(
        2 + getLevelDb(await getClickAtRate("normal"), sampleRate),
      );
    });
  });

  test.each([
    { louder: "normal", softer: "insideGroup", minDb: 5.5, maxDb: 6.5 },
    { louder: "insideGroup", softer: "subdivision", minDb: 2, maxDb: 6 },
    { louder: "normal", softer: "polyNormal", minDb: 0, maxDb: 4 },
    { louder: "polyStrong", softer: "polyNormal", minDb: 0.5, maxDb: 4 },
  ] as const)(
    "$softer is $minDb to $maxDb dB under $louder",
    async ({ louder, softer, minDb, maxDb }) => {
      const differenceDb =
        (await getLoudnessDb(sound, louder)) -
        (await getLoudnessDb(sound, softer));
      expect(differenceDb).toBeGreaterThan(minDb);
      expect(differenceDb).toBeLessThan(maxDb);
    },
  );

  test.each(SOUNDS)(
    "against %s, pulse 1 is louder than a later unison",
    async (soundB) => {
      const { samples } = await renderAudio({
        seconds: 0.7,
        state: { mode: "poly", poly: { a: 2, b: 2, soundA: sound, soundB } },
      });
      const [firstDb, secondDb] = [100, 600].map((tMs) =>
        getLevelDb(
          samples.subarray(tMs * FRAMES_PER_MS, (tMs + 50) * FRAMES_PER_MS),
          SAMPLE_RATE,
        ),
      );
      expect(firstDb).toBeGreaterThan(secondDb);
    },
  );
});

test.each([
  ["click", -12],
  ["wood", -16],
  ["classic", -16],
  ["rim", -16],
  ["bit8", -9],
] as const)("a normal beat of %s reaches %i dB", async (sound, minDb) => {
  expect(await getLoudnessDb(sound, "normal")).toBeGreaterThan(minDb);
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
