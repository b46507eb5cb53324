import { renderAudio } from "../../scripts/audio/renderAudio";
import { getTruePeak } from "../../scripts/audio/signalMeasures";
import { SOUNDS } from "../../src/models/Sound";

/** At 399 BPM the clicks fall at varied positions between frames. */
const BPM = 399;

function createUnisonState(sound: string, a: number, b: number) {
  return {
    mode: "poly",
    bpm: BPM,
    sound,
    poly: { a, b, soundA: sound, soundB: sound },
  };
}

const SCENARIOS = {
  "the densest meter": (sound) => ({
    state: {
      sound,
      bpm: BPM,
      accents: Array(12).fill("strong"),
      tempoUnit: "dotted",
      subdivision: "sixteenth",
    },
  }),
  // Two voices with one sound peak together, so no pair of sounds is higher.
  "strong pulses in unison": (sound) => ({
    state: createUnisonState(sound, 1, 1),
  }),
  "a load out of the densest polyrhythm": (sound) => ({
    state: createUnisonState(sound, 1, 16),
    updates: [{ atMs: 300, state: { mode: "standard" } }],
  }),
};

describe.each([
  8000, 11_025, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000, 96_000, 192_000,
])("at %i Hz", (sampleRate) => {
  test.each(Object.keys(SCENARIOS))(
    "%s stays below full scale, between samples too",
    async (name) => {
      for (const sound of SOUNDS) {
        const { samples } = await renderAudio({
          seconds: 0.6,
          sampleRate,
          ...SCENARIOS[name](sound),
        });
        expect(getTruePeak(samples)).toBeLessThan(0.99);
      }
    },
  );
});
