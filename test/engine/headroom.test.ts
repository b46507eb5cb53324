import { renderAudio } from "../../scripts/audio/renderAudio";
import type { Sound } from "../../src/models/Sound";
import { SOUNDS } from "../../src/models/Sound";
import { getPeak } from "./support/signalMeasures";

/** The gap between pulses of 1:16 at 400 BPM. No setting has a smaller one. */
const MIN_GAP_MS = 9.375;

function createPolyState(soundA: Sound, soundB: Sound, a: number, b: number) {
  return { mode: "poly", bpm: 400, poly: { a, b, soundA, soundB } };
}

describe.each([
  8000, 11_025, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000, 192_000,
])("at %i Hz", (sampleRate) => {
  /** The highest level from `offsetMs` into any click. 397 BPM varies their positions between frames. */
  async function renderEnvelope(state: object, accent: string) {
    const { samples, beats } = await renderAudio({
      seconds: 4,
      sampleRate,
      state: { ...state, bpm: 397 },
    });
    const getWindow = (startMs: number) =>
      samples.subarray(
        (startMs * sampleRate) / 1000,
        ((startMs + MIN_GAP_MS) * sampleRate) / 1000,
      );
    const clicks = beats.filter((beat) => beat.accent === accent);
    return (offsetMs: number) =>
      Math.max(...clicks.map(({ tMs }) => getPeak(getWindow(tMs + offsetMs))));
  }

  // This bounds a load out of the densest polyrhythm, whatever the tails' phases.
  test("the loudest click plus the loudest overlapping tails stays below full scale", async () => {
    const peaks: number[] = [];
    const tailSums: number[] = [];
    for (const sound of SOUNDS) {
      const getStrongLevel = await renderEnvelope(
        { sound, meterNum: 1 },
        "strong",
      );
      const getUnisonLevel = await renderEnvelope(
        createPolyState(sound, sound, 16, 16),
        "normal",
      );
      peaks.push(getStrongLevel(0));
      tailSums.push(
        [1, 2, 3, 4, 5].reduce(
          (sum, gapCount) => sum + getUnisonLevel(gapCount * MIN_GAP_MS) / 2,
          0,
        ),
      );
    }
    expect(Math.max(...peaks) + Math.max(...tailSums)).toBeLessThan(1);
  });

  test.each([1, 16])("no two sounds clip at %i:16 and 400 BPM", async (a) => {
    for (const soundA of SOUNDS) {
      for (const soundB of SOUNDS) {
        const { samples } = await renderAudio({
          seconds: 0.5,
          sampleRate,
          state: createPolyState(soundA, soundB, a, 16),
        });
        expect(getPeak(samples)).toBeLessThan(1);
      }
    }
  });
});
