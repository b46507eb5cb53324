import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { computeExpectedBars } from "../../scripts/audio/expectedClicks";
import type { Rendering } from "../../scripts/audio/renderAudio";
import { renderAudio } from "../../scripts/audio/renderAudio";
import type { Trainer } from "../../src/models/Trainer";
import { FakeClickEngine } from "../standIns/FakeClickEngine";
import { expectClicks } from "./support/assertions";

// Bar 3, the first at 105 BPM, starts at 4900 ms.
function createState(trainer: Partial<Trainer> = {}) {
  return parsePlaybackState({
    mode: "trainer",
    trainer: {
      startBpm: 100,
      endBpm: 110,
      step: 5,
      barsPerStep: 2,
      ...trainer,
    },
  });
}

function renderRamp(trainer: Partial<Trainer>, updates: object[] = []) {
  return renderAudio({ seconds: 16, state: createState(trainer), updates });
}

function getDownbeats({ beats }: Rendering) {
  return beats.filter(({ beat }) => beat === 1).slice(0, 7);
}

function getBarTempos(rendering: Rendering) {
  return getDownbeats(rendering).map(({ bpm }) => bpm);
}

test.each([
  {
    name: "rises, then holds",
    trainer: {},
    expected: [100, 100, 105, 105, 110, 110, 110],
  },
  {
    name: "falls and never overshoots",
    trainer: { endBpm: 93 },
    expected: [100, 100, 95, 95, 93, 93, 93],
  },
  {
    name: "stays level",
    trainer: { endBpm: 100 },
    expected: [100, 100, 100, 100, 100, 100, 100],
  },
  {
    name: "progresses by 0.1 without decimal BPM",
    trainer: { step: 0.1, barsPerStep: 1 },
    expected: [100, 100, 100, 100, 100, 101, 101],
  },
])("a ramp $name", async ({ trainer, expected }) => {
  expect(getBarTempos(await renderRamp(trainer))).toEqual(expected);
});

test("beats report the bar in the step and the next tempo", async () => {
  const downbeats = getDownbeats(await renderRamp({}));
  expect(downbeats.slice(1, 5).map(({ trainer }) => trainer)).toEqual([
    { stepIndex: 0, barInStep: 2, nextBpm: 105 },
    { stepIndex: 1, barInStep: 1, nextBpm: 110 },
    { stepIndex: 1, barInStep: 2, nextBpm: 110 },
    { stepIndex: 2, barInStep: 1, nextBpm: null },
  ]);
});

test("without decimal BPM, the next tempo is the next that differs", async () => {
  const downbeats = getDownbeats(
    await renderRamp({ startBpm: 240, endBpm: 241, step: 0.2, barsPerStep: 1 }),
  );
  expect(downbeats.map(({ trainer }) => trainer?.nextBpm)).toEqual([
    241,
    241,
    241,
    null,
    null,
    null,
    null,
  ]);
});

test("stop at end plays the end tempo for a full step", async () => {
  const rendering = await renderRamp({ endBehaviour: "stop" });
  await expectClicks(
    rendering,
    computeExpectedBars(createState(), { barCount: 6 }).clicks,
  );
  expect(rendering.events.slice(-2)).toMatchObject([
    { type: "barComplete", bar: 6 },
    { type: "stopped" },
  ]);
});

test("stopped is reported when the end is heard, not when it is rendered", async () => {
  const engine = new FakeClickEngine();
  await engine.start(createState({ endBpm: 100, endBehaviour: "stop" }));
  engine.advanceClock(4899);
  expect(await engine.getStatus()).toEqual({ isPlaying: true });
  engine.advanceClock(1);
  expect(engine.events.at(-1)).toEqual({
    type: "stopped",
    isRampFinished: true,
  });
});

test("a load in the last bar replaces the stop", async () => {
  const rendering = await renderRamp({ endBpm: 100, endBehaviour: "stop" }, [
    { atMs: 4890, load: true, state: { mode: "standard", bpm: 60 } },
  ]);
  expect(getBarTempos(rendering)).toEqual([100, 100, 60, 60, 60]);
});

test.each([
  { sound: "rim" },
  { accents: ["normal", "silent", "strong", "normal"] },
  { meterNum: 3 },
  { decimalBpm: true },
])("the edit %j does not restart the ramp", async (state) => {
  const rendering = await renderRamp({}, [{ atMs: 5000, state }]);
  expect(getBarTempos(rendering)).toEqual([100, 100, 105, 105, 110, 110, 110]);
});

test("loading the same setup restarts the ramp", async () => {
  const rendering = await renderRamp({}, [{ atMs: 5000, load: true }]);
  expect(getBarTempos(rendering)).toEqual([100, 100, 105, 100, 100, 105, 105]);
});

test("leaving for Standard applies on the next beat, at the same position in the bar", async () => {
  const rendering = await renderRamp({}, [
    { atMs: 5000, state: { mode: "standard", bpm: 105 } },
  ]);
  expect(rendering.beats[9]).toMatchObject({ bar: 3, beat: 2, trainer: null });
  expect(getBarTempos(rendering)).toEqual([100, 100, 105, 105, 105, 105, 105]);
});
