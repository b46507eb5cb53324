import { getClickTemplate } from "../../../scripts/audio/clickTemplates";
import type { ExpectedClick } from "../../../scripts/audio/expectedClicks";
import {
  getKernelWeight,
  KERNEL_RADIUS,
} from "../../../scripts/audio/interpolation";
import type { Rendering } from "../../../scripts/audio/renderAudio";
import { getPeak } from "../../../scripts/audio/signalMeasures";
import type { BeatEvent } from "../../../src/core/services/ClickEngine";

/** Moving even the softest, lowest click by 1 µs leaves a larger residual. */
const MAX_RESIDUAL = 1e-3;

const FADE_MS = 2;

const { cos, PI } = Math;

type AudibleClick = Pick<ExpectedClick, "tMs" | "sound" | "level"> & {
  voice?: string;
};

/** The click fades out over the `fadeFrames` before `endFrame`. */
function subtractClick(
  samples: Float32Array,
  template: Float32Array,
  frame: number,
  endFrame: number,
  fadeFrames: number,
) {
  const start = Math.round(frame) - KERNEL_RADIUS;
  const click = new Float64Array(template.length + 2 * KERNEL_RADIUS);
  for (let tap = 0; tap <= 2 * KERNEL_RADIUS; tap++) {
    const weight = getKernelWeight(start + tap - frame);
    for (let index = 0; index < template.length; index++) {
      click[tap + index] += weight * template[index];
    }
  }
  const length = Math.min(
    click.length,
    endFrame - start,
    samples.length - start,
  );
  for (let index = 0; index < length; index++) {
    const progress = (endFrame - start - index) / fadeFrames;
    const gain = progress < 1 ? (1 - cos(PI * progress)) / 2 : 1;
    samples[start + index] -= gain * click[index];
  }
}

/** A click lasts until the next of its voice, or the next outside Polyrhythm. */
function findEndMs({ tMs, voice = "a" }: AudibleClick, clicks: AudibleClick[]) {
  const next = clicks.find(
    (other) =>
      other.level &&
      other.tMs > tMs &&
      ((other.voice ?? "a") === voice || !other.level.startsWith("poly")),
  );
  return next?.tMs ?? Infinity;
}

/** A missing, doubled, softened or displaced click leaves a residual. */
export async function expectAudio(
  { samples, sampleRate }: Pick<Rendering, "samples" | "sampleRate">,
  clicks: AudibleClick[],
) {
  const residual = samples.slice();
  const framesPerMs = sampleRate / 1000;
  for (const click of clicks) {
    const { tMs, sound, level } = click;
    if (!level || !(tMs * framesPerMs < samples.length)) continue;
    const template = await getClickTemplate(sound, level, sampleRate);
    subtractClick(
      residual,
      template,
      tMs * framesPerMs,
      findEndMs(click, clicks) * framesPerMs,
      FADE_MS * framesPerMs,
    );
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
  await expectAudio(rendering, allClicks);
}
