import { renderAudio } from "../../scripts/audio/renderAudio";
import { getPeak } from "../../scripts/audio/signalMeasures";

function renderAtVolume(volumePercent: number, updates: object[] = []) {
  return renderAudio({ seconds: 1, state: { volumePercent }, updates });
}

test("volume 50 is 12 dB under volume 100", async () => {
  const half = getPeak((await renderAtVolume(50)).samples);
  const full = getPeak((await renderAtVolume(100)).samples);
  expect(20 * Math.log10(half / full)).toBeCloseTo(-12, 0);
});

test("volume 0 is silent and still reports its beats", async () => {
  const { samples, beats } = await renderAtVolume(0);
  expect(getPeak(samples)).toBe(0);
  expect(beats).toHaveLength(2);
});

test("a change during a click leaves it whole and applies to the next", async () => {
  const changed = await renderAtVolume(100, [
    { atMs: 105, state: { volumePercent: 30 } },
  ]);
  const expected = (await renderAtVolume(30)).samples;
  expected.set((await renderAtVolume(100)).samples.subarray(0, 24_000));
  expect(
    getPeak(changed.samples.map((sample, index) => sample - expected[index])),
  ).toBe(0);
});
