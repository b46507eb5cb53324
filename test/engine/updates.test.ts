import { renderAudio } from "../../scripts/audio/renderAudio";
import { expectAudio } from "./support/assertions";

const FRAME_MS = 1000 / 48_000;

// At the default 120 BPM, beats fall at 100, 600, 1100 and 1600 ms, and bar 2 at 2100 ms.
function renderUpdates(updates: object[], state: object = {}) {
  return renderAudio({ seconds: 3, state, updates });
}

test("an update at any frame around a beat neither moves, doubles nor drops it", async () => {
  for (let frameOffset = -20; frameOffset <= 20; frameOffset++) {
    const rendering = await renderAudio({
      seconds: 1.2,
      updates: [
        {
          atMs: 600 + frameOffset * FRAME_MS,
          state: { bpm: 150, sound: "wood" },
        },
      ],
    });
    // The filter's first tap is 7 frames before the beat.
    const isInTime = frameOffset <= -7;
    await expectAudio(rendering, [
      { tMs: 100, sound: "click", level: "strong" },
      { tMs: 600, sound: isInTime ? "wood" : "click", level: "normal" },
      { tMs: isInTime ? 1000 : 1100, sound: "wood", level: "normal" },
    ]);
  }
});

test("a load at any frame around a bar line starts exactly one bar", async () => {
  for (let frameOffset = -20; frameOffset <= 20; frameOffset++) {
    const rendering = await renderAudio({
      seconds: 1.2,
      state: { meterNum: 1 },
      updates: [
        {
          atMs: 600 + frameOffset * FRAME_MS,
          load: true,
          state: { sound: "rim" },
        },
      ],
    });
    expect(rendering.beats.map(({ bar }) => bar)).toEqual([1, 2, 3]);
    await expectAudio(rendering, [
      { tMs: 100, sound: "click", level: "strong" },
      { tMs: 600, sound: frameOffset <= -7 ? "rim" : "click", level: "strong" },
      { tMs: 1100, sound: "rim", level: "strong" },
    ]);
  }
});

test("the beat in progress finishes its subdivisions unchanged", async () => {
  const rendering = await renderAudio({
    seconds: 1.2,
    state: { subdivision: "eighth" },
    updates: [
      {
        atMs: 200,
        state: {
          bpm: 100,
          subdivision: "swing",
          swingPercent: 75,
          sound: "rim",
        },
      },
    ],
  });
  await expectAudio(rendering, [
    { tMs: 100, sound: "click", level: "strong" },
    { tMs: 350, sound: "click", level: "subdivision" },
    { tMs: 600, sound: "rim", level: "normal" },
    { tMs: 1050, sound: "rim", level: "subdivision" },
  ]);
});

test("a meter waits for the bar, whose beats keep their accents", async () => {
  const { beats } = await renderUpdates(
    [{ atMs: 200, state: { meterNum: 1 } }],
    {
      accents: ["strong", "normal", "silent", "strong"],
    },
  );
  expect(beats.map(({ bar, accent }) => `${bar} ${accent}`)).toEqual([
    "1 strong",
    "1 normal",
    "1 silent",
    "1 strong",
    "2 strong",
    "3 strong",
  ]);
});

test("a pending meter holds back no tempo or accent edit", async () => {
  const { beats } = await renderUpdates([
    { atMs: 200, state: { meterNum: 2 } },
    { atMs: 300, state: { bpm: 150, accents: ["strong", "silent"] } },
  ]);
  expect(beats[1]).toMatchObject({ tMs: 600, bpm: 150, accent: "silent" });
  expect(beats[3]).toMatchObject({ tMs: 1400, bar: 1, beat: 4 });
});

test.each([
  { name: "load", change: { load: true, state: { sound: "rim" } } },
  { name: "mode", change: { state: { mode: "poly" } } },
])(
  "an edit in the same block as a pending $name joins it",
  async ({ change }) => {
    const { beats } = await renderUpdates([
      { atMs: 200, ...change },
      { atMs: 200, state: { bpm: 90 } },
    ]);
    expect(beats.slice(0, 5).map(({ bpm }) => bpm)).toEqual([
      120, 120, 120, 120, 90,
    ]);
  },
);

test("the latest pending load wins", async () => {
  const { beats } = await renderUpdates([
    { atMs: 200, load: true, state: { bpm: 60 } },
    { atMs: 2090, load: true, state: { bpm: 100 } },
  ]);
  expect(beats.slice(4)).toMatchObject([
    { tMs: 2100, bpm: 100 },
    { tMs: 2700 },
  ]);
});

test.each([
  { load: true },
  { state: { meterNum: 3 } },
  { state: { meterDen: 8 } },
  { state: { grouping: [2, 2] } },
  { state: { mode: "drift" } },
  { state: { mode: "trainer" } },
])(
  "%j is reported as deferred, then as applied before its first beat",
  async (change) => {
    const { events } = await renderUpdates([{ atMs: 1200, ...change }]);
    expect(events.slice(3, 8)).toMatchObject([
      { type: "changeDeferred" },
      { type: "beat", bar: 1, beat: 4 },
      { type: "barComplete", bar: 1, tMs: 2100 },
      { type: "changeApplied" },
      { type: "beat", bar: 2, beat: 1 },
    ]);
  },
);

test.each([
  { bpm: 90 },
  { sound: "rim" },
  { subdivision: "swing" },
  { accents: ["silent", "silent", "strong", "strong"] },
  { volumePercent: 50 },
  { poly: { a: 5 } },
])("the edit %j is not deferred", async (state) => {
  const { events } = await renderUpdates([{ atMs: 200, state }]);
  expect(new Set(events.map(({ type }) => type))).toEqual(
    new Set(["beat", "barComplete"]),
  );
});

test("a load does not cancel an earlier edit that is waiting for its beat", async () => {
  const { beats } = await renderUpdates([
    { atMs: 200, state: { bpm: 150 } },
    { atMs: 300, load: true, state: { bpm: 60 } },
    { atMs: 400, load: true, state: { bpm: 90 } },
  ]);
  expect(beats.slice(0, 5).map(({ bpm }) => bpm)).toEqual([
    120, 150, 150, 150, 90,
  ]);
});
