import { OfflineHost } from "../../dev/engine/OfflineHost";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { getClickTemplate } from "../../scripts/audio/clickTemplates";
import { getPeak } from "../../scripts/audio/signalMeasures";
import { expectAudio } from "./support/assertions";

const SAMPLE_RATE = 48_000;
const STATE = parsePlaybackState({ sound: "wood" });

/** The first click starts at 100 ms. */
async function renderPresses(
  presses: { atMs: number; shouldRestart: boolean }[],
) {
  const samples = new Float32Array(SAMPLE_RATE / 2);
  const host = new OfflineHost({
    sampleRate: SAMPLE_RATE,
    onBlock: (block, startFrame) => samples.set(block, startFrame),
  });
  const engine = createClickEngine(host);
  await engine.start(STATE);
  for (const { atMs, shouldRestart } of presses) {
    host.advanceTo(atMs);
    engine.stop();
    if (shouldRestart) await engine.start(STATE);
  }
  host.advanceTo(500);
  return { samples, sampleRate: SAMPLE_RATE };
}

/** A pop is a discontinuity, which shows as a spike in the second difference. */
function getMaxCurvature(samples: Float32Array) {
  return getPeak(
    samples
      .subarray(2)
      .map((sample, index) => sample - 2 * samples[index + 1] + samples[index]),
  );
}

test("a click that has begun rings out after Stop", async () => {
  const audio = await renderPresses([{ atMs: 100.5, shouldRestart: false }]);
  await expectAudio(audio, [{ tMs: 100, sound: "wood", level: "strong" }]);
});

test("Stop drops a click that is planned but not rendered", async () => {
  const { samples } = await renderPresses([{ atMs: 99, shouldRestart: false }]);
  expect(getPeak(samples)).toBe(0);
});

test("Play on an open output starts a whole click in the next block", async () => {
  const audio = await renderPresses([{ atMs: 300, shouldRestart: true }]);
  await expectAudio(audio, [
    { tMs: 100, sound: "wood", level: "strong" },
    { tMs: 300 + (7 * 1000) / SAMPLE_RATE, sound: "wood", level: "strong" },
  ]);
});

test("a restart during a click makes no pop", async () => {
  const clickCurvature = getMaxCurvature(
    await getClickTemplate("wood", "strong", SAMPLE_RATE),
  );
  for (let atMs = 99.8; atMs < 104; atMs += 0.1) {
    const { samples } = await renderPresses([{ atMs, shouldRestart: true }]);
    expect(getMaxCurvature(samples)).toBeLessThan(1.05 * clickCurvature);
  }
});

test.each([0.1, 0.85, 2.56, 3.4])(
  "restarts every %d ms do not clip",
  async (intervalMs) => {
    const presses = Array.from({ length: 100 }, (_, index) => ({
      atMs: 100 + index * intervalMs,
      shouldRestart: true,
    }));
    const { samples } = await renderPresses(presses);
    expect(getPeak(samples)).toBeLessThan(1);
  },
);
