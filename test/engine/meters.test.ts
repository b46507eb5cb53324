import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { computeExpectedBars } from "../../scripts/audio/expectedClicks";
import { renderAudio, type Rendering } from "../../scripts/audio/renderAudio";
import { getPeak } from "../../scripts/audio/signalMeasures";
import { SOUNDS } from "../../src/models/Sound";
import { expectClicks } from "./support/assertions";

const DOTTED_SIX_EIGHT = {
  bpm: 100,
  meterDen: 8,
  grouping: [3, 3],
  tempoUnit: "dotted",
};

function listStressedCells({ beats, samples }: Rendering, bar: number) {
  return beats
    .filter((event) => event.bar === bar)
    .filter(
      ({ tMs }) => getPeak(samples.subarray(48 * tMs, 48 * (tMs + 5))) > 0.5,
    )
    .map(({ beat }) => beat);
}

test.each([
  { grouping: [2, 2, 3], expected: [1, 3, 5] },
  { grouping: [3, 2, 2], expected: [1, 4, 6] },
  { grouping: null, expected: [1, 2, 3, 4, 5, 6, 7] },
])("7/8 as $grouping stresses $expected", async ({ grouping, expected }) => {
  const rendering = await renderAudio({
    seconds: 4,
    state: { meterNum: 7, meterDen: 8, grouping },
  });
  expect(listStressedCells(rendering, 1)).toEqual(expected);
});

test("a new grouping waits for the bar", async () => {
  const rendering = await renderAudio({
    seconds: 5,
    state: { grouping: [3, 2] },
    updates: [{ atMs: 200, state: { grouping: [2, 3] } }],
  });
  expect([1, 2].map((bar) => listStressedCells(rendering, bar))).toEqual([
    [1, 4],
    [1, 3],
  ]);
});

test("with dotted notes, a tempo change waits for the next group", async () => {
  const { beats } = await renderAudio({
    seconds: 1.05,
    state: DOTTED_SIX_EIGHT,
    updates: [{ atMs: 150, state: { bpm: 200 } }],
  });
  expect(beats.map(({ tMs }) => Math.round(tMs))).toEqual([
    100, 300, 500, 700, 800, 900, 1000,
  ]);
});

test("a new tempo unit waits for the bar", async () => {
  const { beats } = await renderAudio({
    seconds: 2,
    state: DOTTED_SIX_EIGHT,
    updates: [{ atMs: 150, state: { tempoUnit: "cell" } }],
  });
  expect(beats.map(({ tMs }) => Math.round(tMs))).toEqual([
    100, 300, 500, 700, 900, 1100, 1300, 1900,
  ]);
});

test.each(SOUNDS)(
  "12/8 at 400 dotted quarters with four clicks a cell loses no click of %s",
  async (sound) => {
    const state = parsePlaybackState({
      sound,
      bpm: 400,
      meterNum: 12,
      tempoUnit: "dotted",
      subdivision: "sixteenth",
    });
    const rendering = await renderAudio({ seconds: 1.295, state });
    expect(rendering.beats).toHaveLength(96);
    await expectClicks(
      rendering,
      computeExpectedBars(state, { barCount: 2 }).clicks,
    );
  },
);
