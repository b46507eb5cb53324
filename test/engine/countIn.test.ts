import { renderAudio } from "../../scripts/audio/renderAudio";
import { expectAudio } from "./support/assertions";

test("the count-in is bar 0, with every beat audible and no subdivisions", async () => {
  const rendering = await renderAudio({
    seconds: 2,
    state: {
      countIn: true,
      accents: ["strong", "silent"],
      subdivision: "eighth",
    },
  });
  expect(rendering.beats.map(({ bar }) => bar)).toEqual([0, 0, 1, 1, 1, 1]);
  await expectAudio(rendering, [
    { tMs: 100, sound: "click", level: "strong" },
    { tMs: 600, sound: "click", level: "countIn" },
    { tMs: 1100, sound: "click", level: "strong" },
    { tMs: 1350, sound: "click", level: "subdivision" },
  ]);
});

test("in Polyrhythm it is one cycle of voice A", async () => {
  const rendering = await renderAudio({
    seconds: 1.3,
    state: { countIn: true, mode: "poly", poly: { a: 2, b: 3 } },
  });
  await expectAudio(rendering, [
    { tMs: 100, sound: "wood", level: "polyStrong" },
    { tMs: 600, sound: "wood", level: "polyCountIn" },
    { tMs: 1100, sound: "wood", level: "polyStrong" },
    { tMs: 1100, sound: "rim", level: "polyStrong", voice: "b" },
  ]);
});

test("it does not count toward the Trainer", async () => {
  const { beats } = await renderAudio({
    seconds: 1.5,
    state: {
      countIn: true,
      mode: "trainer",
      meterNum: 1,
      trainer: { startBpm: 100, step: 5, barsPerStep: 1 },
    },
  });
  expect(beats).toMatchObject([
    { bar: 0, bpm: 100, trainer: null },
    { bar: 1, bpm: 100, trainer: { barInStep: 1 } },
    { bar: 2, bpm: 105 },
  ]);
});

test("it does not drift", async () => {
  const { beats } = await renderAudio({
    seconds: 1.2,
    state: { countIn: true, mode: "drift", meterNum: 2 },
  });
  expect(beats).toMatchObject([
    { tMs: 100, bpm: 120, driftTargetBpm: null },
    { tMs: 600, bpm: 120, driftTargetBpm: null },
    { tMs: 1100, driftTargetBpm: 120 },
  ]);
});

test("a load during playback gets no count-in", async () => {
  const { beats } = await renderAudio({
    seconds: 2,
    state: { countIn: true, meterNum: 1 },
    updates: [{ atMs: 700, load: true }],
  });
  expect(beats.map(({ bar }) => bar)).toEqual([0, 1, 2, 3]);
});
