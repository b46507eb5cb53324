import fc from "fast-check";

import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { FakeClickEngine } from "../standIns/FakeClickEngine";

const STATE = parsePlaybackState({});

async function startEngine() {
  const engine = new FakeClickEngine();
  await engine.start(STATE);
  return engine;
}

function getBeats(engine: FakeClickEngine) {
  return engine.events.filter((event) => event.type === "beat");
}

function getWholeOnsetTimesMs(engine: FakeClickEngine) {
  return engine.getOnsetTimesMs().map(Math.floor);
}

test("a new output plays 100 ms of silence, then the beats", async () => {
  const engine = await startEngine();
  engine.advanceClock(2000);
  expect(getWholeOnsetTimesMs(engine)).toEqual([100, 600, 1100, 1600]);
});

test("a beat is emitted 15 ms before it is heard", async () => {
  const engine = await startEngine();
  const emitTimesMs: number[] = [];
  engine.subscribe(() => emitTimesMs.push(engine.nowMs));
  engine.advanceClock(1200);
  expect(emitTimesMs.slice(1)).toEqual([585, 1085]);
  expect(getBeats(engine)[1]).toMatchObject({ tMs: 600, ageMs: -15 });
});

test("a stall delays events, which report their age, but no click", async () => {
  const engine = await startEngine();
  engine.stallEvents(1200);
  expect(getBeats(engine).map((beat) => beat.ageMs)).toEqual([1100, 600, 100]);
  expect(getWholeOnsetTimesMs(engine)).toEqual([100, 600, 1100]);
});

test.each([
  ["stop", "stopped"],
  ["stopFromNotification", "stopped"],
  ["interrupt", "interrupted"],
  ["failOutput", "failed"],
] as const)("%s ends the run for good with %s", async (method, type) => {
  const engine = await startEngine();
  engine.advanceClock(300);
  engine[method]();
  engine.advanceClock(5000);
  expect(engine.events.slice(1)).toEqual([{ type }]);
  expect(getWholeOnsetTimesMs(engine)).toEqual([100]);
  expect(await engine.getStatus()).toEqual({ isPlaying: false });
});

test.each(["interrupt", "failOutput"] as const)(
  "Play works after %s",
  async (method) => {
    const engine = await startEngine();
    engine.advanceClock(300);
    engine[method]();
    engine.advanceClock(700);
    await engine.start(STATE);
    engine.advanceClock(200);
    expect(getWholeOnsetTimesMs(engine)).toEqual([100, 1100]);
    expect(engine.events.at(-1)).toMatchObject({ bar: 1, beat: 1, tMs: 1100 });
  },
);

test.each([
  { idleMs: 29_900, expectedDelayMs: 15 },
  { idleMs: 30_100, expectedDelayMs: 100 },
])(
  "Play $idleMs ms after Stop is heard in $expectedDelayMs ms",
  async ({ idleMs, expectedDelayMs }) => {
    const engine = await startEngine();
    engine.stop();
    engine.advanceClock(idleMs);
    await engine.start(STATE);
    engine.advanceClock(200);
    expect(getWholeOnsetTimesMs(engine)).toEqual([idleMs + expectedDelayMs]);
  },
);

test("a failed start rejects, and the next one plays", async () => {
  const engine = new FakeClickEngine();
  engine.failNextStart();
  await expect(engine.start(STATE)).rejects.toThrow("failed to open");
  expect(await engine.getStatus()).toEqual({ isPlaying: false });

  await engine.start(STATE);
  engine.advanceClock(200);
  expect(getWholeOnsetTimesMs(engine)).toEqual([100]);
});

describe.each(["start", "update"] as const)("an invalid %s", (method) => {
  test.each([
    { bpm: NaN },
    { bpm: 400.1 },
    { meterNum: 3 },
    { swingPercent: 76 },
  ])("with %p rejects, and the run continues", async (fields) => {
    const engine = await startEngine();
    engine.advanceClock(300);
    await expect(engine[method]({ ...STATE, ...fields })).rejects.toThrow();
    engine.advanceClock(1000);
    expect(engine.events).toMatchObject([
      { tMs: 100 },
      { tMs: 600 },
      { tMs: 1100 },
    ]);
  });
});

test("an update while stopped starts nothing", async () => {
  const engine = new FakeClickEngine();
  await engine.update(STATE, { isLoad: true });
  engine.advanceClock(1000);
  expect(engine.events).toEqual([]);
  expect(engine.getOnsetTimesMs()).toEqual([]);
});

test("after 200 quick presses, the status and the audio follow the last one", async () => {
  const pressArbitrary = fc.record({
    isPlay: fc.boolean(),
    delayMs: fc.nat(20),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(pressArbitrary, { minLength: 200, maxLength: 200 }),
      async (presses) => {
        const engine = new FakeClickEngine();
        for (const { isPlay, delayMs } of presses) {
          if (isPlay) await engine.start(STATE);
          else engine.stop();
          engine.advanceClock(delayMs);
        }
        engine.advanceClock(200);
        const onsetCount = engine.getOnsetTimesMs().length;
        engine.advanceClock(1000);

        const isPlaying = presses[199].isPlay;
        expect(await engine.getStatus()).toEqual({ isPlaying });
        expect(engine.getOnsetTimesMs()).toHaveLength(
          onsetCount + (isPlaying ? 2 : 0),
        );
      },
    ),
    { numRuns: 10 },
  );
});
