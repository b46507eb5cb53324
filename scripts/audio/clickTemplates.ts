import type { Sound } from "../../src/models/Sound";
import type { ClickLevel } from "./expectedClicks";
import { renderAudio } from "./renderAudio";

export const TEMPLATE_MS = 50;

const templates = new Map<string, Float32Array>();

/** A state at 120 BPM that plays the level on a whole frame, `voiceCount` times at once. */
function describeSource(sound: Sound, level: ClickLevel) {
  const meter = { sound, subdivision: "eighth" };
  const unison = {
    mode: "poly",
    poly: { a: 2, b: 2, soundA: sound, soundB: sound },
  };
  return {
    strong: { state: meter, tMs: 100, voiceCount: 1 },
    subdivision: { state: meter, tMs: 350, voiceCount: 1 },
    normal: { state: meter, tMs: 600, voiceCount: 1 },
    insideGroup: { state: { sound, grouping: [2] }, tMs: 600, voiceCount: 1 },
    countIn: { state: { sound, countIn: true }, tMs: 600, voiceCount: 1 },
    polyCountIn: {
      state: { ...unison, countIn: true },
      tMs: 600,
      voiceCount: 1,
    },
    polyStrong: { state: unison, tMs: 100, voiceCount: 2 },
    polyNormal: { state: unison, tMs: 600, voiceCount: 2 },
  }[level];
}

/** Returns one isolated click that starts exactly at index 0. */
export async function getClickTemplate(
  sound: Sound,
  level: ClickLevel,
  sampleRate: number,
): Promise<Float32Array> {
  const key = `${sound} ${level} ${sampleRate}`;
  const cached = templates.get(key);
  if (cached) return cached;

  const { state, tMs, voiceCount } = describeSource(sound, level);
  const { samples } = await renderAudio({
    seconds: (tMs + TEMPLATE_MS) / 1000,
    sampleRate,
    state,
  });
  const template = samples
    .subarray((tMs * sampleRate) / 1000)
    .map((sample) => sample / voiceCount);
  templates.set(key, template);
  return template;
}
