import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { computeExpectedBars } from "../../scripts/audio/expectedClicks";
import type { Rendering } from "../../scripts/audio/renderAudio";
import { renderAudio } from "../../scripts/audio/renderAudio";
import type { Voice } from "../../src/models/Poly";
import { expectClicks } from "./support/assertions";

const PULSE_COUNTS = Array.from({ length: 16 }, (_, index) => index + 1);

function renderThreeAgainstFour(updates: object[] = []) {
  return renderAudio({ seconds: 2.05, state: { mode: "poly" }, updates });
}

function getPulseTimesMs({ beats }: Rendering, voice: Voice) {
  return beats.filter((beat) => beat.voice === voice).map(({ tMs }) => tMs);
}

test("3:4 spaces both voices evenly over three beats", async () => {
  const rendering = await renderThreeAgainstFour();
  expect(getPulseTimesMs(rendering, "a")).toEqual([100, 600, 1100, 1600]);
  expect(getPulseTimesMs(rendering, "b")).toEqual([
    100, 475, 850, 1225, 1600, 1975,
  ]);
});

test.each(PULSE_COUNTS)(
  "no pulse of %i:1 to :16 is lost or clipped at 400 BPM",
  async (a) => {
    for (const b of PULSE_COUNTS) {
      const state = parsePlaybackState({
        mode: "poly",
        bpm: 400,
        poly: { a, b },
      });
      const rendering = await renderAudio({ seconds: 0.161 + a * 0.15, state });
      await expectClicks(
        rendering,
        computeExpectedBars(state, { barCount: 2 }).clicks,
      );
    }
  },
);

test("a tempo change applies to both voices from the next pulse of A", async () => {
  const rendering = await renderThreeAgainstFour([
    { atMs: 200, state: { bpm: 60 } },
  ]);
  expect(getPulseTimesMs(rendering, "a")).toEqual([100, 600, 1600]);
  expect(getPulseTimesMs(rendering, "b")).toEqual([100, 475, 1100, 1850]);
});

test("a ratio waits for the cycle and holds back no tempo change", async () => {
  const rendering = await renderThreeAgainstFour([
    { atMs: 200, state: { poly: { a: 1, b: 2 } } },
    { atMs: 300, state: { bpm: 150 } },
  ]);
  expect(getPulseTimesMs(rendering, "a")).toEqual([100, 600, 1000, 1400, 1800]);
  expect(getPulseTimesMs(rendering, "b")).toEqual([
    100, 475, 800, 1100, 1400, 1600, 1800, 2000,
  ]);
  expect(rendering.events).toContainEqual({ type: "changeApplied" });
});

test("meter, accents and subdivision do not apply", async () => {
  const rendering = await renderThreeAgainstFour([
    {
      atMs: 200,
      state: { meterNum: 1, accents: ["silent"], subdivision: "triplet" },
    },
  ]);
  const unchanged = computeExpectedBars(parsePlaybackState({ mode: "poly" }), {
    barCount: 2,
  });
  await expectClicks(rendering, unchanged.clicks);
  expect(rendering.events).not.toContainEqual({ type: "changeDeferred" });
});
