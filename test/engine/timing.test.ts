import fc from "fast-check";

import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { getClickTemplate } from "../../scripts/audio/clickTemplates";
import { computeExpectedBars } from "../../scripts/audio/expectedClicks";
import { locateClick } from "../../scripts/audio/locateClick";
import { renderAudio } from "../../scripts/audio/renderAudio";
import { expectAudio, expectClicks } from "./support/assertions";

function countDifferences(actual: Float32Array, expected: Float32Array) {
  return expected.filter((sample, index) => sample !== actual[index]).length;
}

test("a beat lasts 60000 / bpm ms, within 1 µs, at all 3,801 tempos", async () => {
  const tempos = Array.from({ length: 3801 }, (_, index) => (200 + index) / 10);
  while (tempos.length > 0) {
    const batch = tempos.splice(0, 50);
    const timesMs = [100];
    batch.forEach((bpm, index) => timesMs.push(timesMs[index] + 60_000 / bpm));

    const rendering = await renderAudio({
      seconds: (timesMs[batch.length] + 60) / 1000,
      state: { decimalBpm: true, meterNum: 1 },
      updates: batch.map((bpm, index) => ({
        atMs: timesMs[index] - 10,
        state: { bpm },
      })),
    });

    await expectAudio(
      rendering,
      timesMs.map((tMs) => ({ tMs, sound: "click", level: "strong" })),
    );
  }
});

test("any block size gives the same samples", async () => {
  const scenario = {
    seconds: 0.8,
    sampleRate: 44_100,
    state: { mode: "poly", bpm: 399, poly: { a: 2, b: 15 } },
    updates: [{ atMs: 333, state: { bpm: 277 } }],
  };
  const expected = await renderAudio(scenario);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 4096 }), async (blockFrames) => {
      const { samples } = await renderAudio({ ...scenario, blockFrames });
      expect(countDifferences(samples, expected.samples)).toBe(0);
    }),
    { numRuns: 60, examples: [[1], [7], [8], [16], [128]] },
  );
});

test("the first bar equals a later one, sample for sample", async () => {
  const { samples } = await renderAudio({ seconds: 6 });
  expect(
    countDifferences(samples.subarray(0, 96_000), samples.subarray(192_000)),
  ).toBe(0);
});

test.each([32_000, 88_200, 96_000, 192_000])(
  "clicks keep their times at %i Hz",
  async (sampleRate) => {
    const state = parsePlaybackState({ bpm: 133, subdivision: "triplet" });
    const rendering = await renderAudio({ seconds: 3, sampleRate, state });
    await expectClicks(
      rendering,
      computeExpectedBars(state, { barCount: 2 }).clicks,
    );
  },
);

test.each([8000, 16_000])(
  "a click is within 1 µs at the Bluetooth rate of %i Hz",
  async (sampleRate) => {
    const { samples } = await renderAudio({
      seconds: 1,
      sampleRate,
      state: { bpm: 133 },
    });
    const expectedFrame = (0.1 + 60 / 133) * sampleRate;
    const { frame } = locateClick(
      samples,
      await getClickTemplate("click", "normal", sampleRate),
      expectedFrame,
    );
    expect(Math.abs(frame - expectedFrame) / sampleRate).toBeLessThan(1e-6);
  },
);

test.each([
  { bpm: 127.4, expectedBpm: 127 },
  { bpm: 126.5, expectedBpm: 127 },
  { bpm: 399.9, expectedBpm: 400 },
])(
  "without decimal BPM, $bpm plays as $expectedBpm",
  async ({ bpm, expectedBpm }) => {
    const rendering = await renderAudio({ seconds: 0.69, state: { bpm } });
    const expected = computeExpectedBars(
      parsePlaybackState({ bpm: expectedBpm }),
      { barCount: 1 },
    );
    await expectClicks(rendering, expected.clicks);
  },
);

describe("the measurement", () => {
  test("rejects the softest click when it is 1 µs from its expected time", async () => {
    const rendering = await renderAudio({
      seconds: 0.5,
      state: { sound: "wood", subdivision: "eighth" },
    });
    const check = expectAudio(rendering, [
      { tMs: 100, sound: "wood", level: "strong" },
      { tMs: 350.001, sound: "wood", level: "subdivision" },
    ]);
    await expect(check).rejects.toThrow("toBeLessThan");
  });

  test("locates a tone burst whose delay is known analytically", () => {
    const createBurst = (start: number, length: number) =>
      Float32Array.from(
        { length },
        (_, index) =>
          Math.sin(0.4 * (index - start)) *
          Math.exp(-(((index - start - 100) / 20) ** 2)),
      );
    const { frame, gain } = locateClick(
      createBurst(51.3217, 400),
      createBurst(0, 200),
      50,
    );
    expect(frame).toBeCloseTo(51.3217, 4);
    expect(gain).toBeCloseTo(1, 4);
  });
});
