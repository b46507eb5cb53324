import { getClickTemplate } from "../../../scripts/audio/clickTemplates";
import type { ExpectedClick } from "../../../scripts/audio/expectedClicks";
import {
  getKernelWeight,
  KERNEL_RADIUS,
} from "../../../scripts/audio/interpolation";
import type { Rendering } from "../../../scripts/audio/renderAudio";
import type { BeatEvent } from "../../../src/core/services/ClickEngine";
import { getPeak } from "./signalMeasures";

/** Moving even the softest, lowest click by 1 µs leaves a larger residual. */
const MAX_RESIDUAL = 1e-3;

function subtractClick(
  samples: Float32Array,
  template: Float32Array,
  frame: number,
) {
  for (let tap = -KERNEL_RADIUS; tap <= KERNEL_RADIUS; tap++) {
    const start = Math.round(frame) + tap;
    const weight = getKernelWeight(start - frame);
    const length = Math.min(template.length, samples.length - start);
    for (let index = 0; index < length; index++) {
      samples[start + index] -= weight * template[index];
    }
  }
}

/** A missing, doubled, softened or displaced click leaves a residual. */
export async function expectAudio(
  { samples, sampleRate }: Pick<Rendering, "samples" | "sampleRate">,
  clicks: Pick<ExpectedClick, "tMs" | "sound" | "level">[],
) {
  const residual = samples.slice();
  for (const { tMs, sound, level } of clicks) {
    if (!level) continue;
    const template = await getClickTemplate(sound, level, sampleRate);
    subtractClick(residual, template, (tMs * sampleRate) / 1000);
  }
  expect(getPeak(residual)).toBeLessThan(MAX_RESIDUAL);
  expect(getPeak(samples)).toBeLessThan(1);
}

function describeTick({
  bar,
  beat,
  sub,
  accent,
  voice,
  bpm,
}: BeatEvent | ExpectedClick) {
  return `${bar}.${beat}.${sub} ${accent} ${voice} ${bpm}`;
}

/** Checks the events and the audio. Clicks after the end of the rendering are ignored. */
export async function expectClicks(
  rendering: Rendering,
  allClicks: ExpectedClick[],
) {
  const { beats, samples, sampleRate } = rendering;
  const clicks = allClicks.filter(
    ({ tMs }) => tMs < (samples.length * 1000) / sampleRate,
  );
  expect(beats.map(describeTick)).toEqual(clicks.map(describeTick));
  const errorsMs = beats.map(({ tMs }, index) =>
    Math.abs(tMs - clicks[index].tMs),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(1e-6);
  await expectAudio(rendering, clicks);
}
