import fc from "fast-check";

import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import { getDifferences } from "../../src/core/statistics";
import { SimulatedDevice } from "./support/SimulatedDevice";

const STATE = parsePlaybackState({ bpm: 127.3, decimalBpm: true });
const BEAT_MS = 60_000 / 127.3;

const anyRoute = fc.record({
  sampleRate: fc.constantFrom(16_000, 44_100, 48_000),
  latencyMs: fc.integer({ min: 0, max: 300 }),
});
const anyBlockFrames = fc.integer({ min: 1, max: 4096 });

function getGridErrorMs(timeMs: number, originMs: number) {
  const beats = (timeMs - originMs) / BEAT_MS;
  return Math.abs(beats - Math.round(beats)) * BEAT_MS;
}

function expectOnGrid(timesMs: number[], originMs: number) {
  expect(timesMs.length).toBeGreaterThan(1);
  const errorsMs = timesMs.map((timeMs) => getGridErrorMs(timeMs, originMs));
  expect(Math.max(...errorsMs)).toBeLessThan(1);
}

/** Each interval's difference from `intervalMs` in whole milliseconds, without the zeros. */
function getIntervalChangesMs(device: SimulatedDevice, intervalMs = BEAT_MS) {
  return getDifferences(device.clickTimesMs)
    .map((actualMs) => Math.round(actualMs - intervalMs))
    .filter(Boolean);
}

async function startDevice(
  properties: Partial<SimulatedDevice>,
  state = STATE,
) {
  const device = new SimulatedDevice(properties);
  await device.engine.start(state);
  device.advanceTo(1000);
  return device;
}

describe("an anchored start", () => {
  test.each(["cold", "warm"])(
    "is heard within 1 ms on a %s output",
    async (output) => {
      await fc.assert(
        fc.asyncProperty(
          anyRoute,
          anyBlockFrames,
          fc.nat(470),
          async (route, blockFrames, ageMs) => {
            const device = new SimulatedDevice({ ...route, blockFrames });
            if (output === "warm") {
              await device.engine.start(STATE);
              device.engine.stop();
            }
            device.advanceTo(3000);
            const anchor = { beatIndex: 5, uptimeMs: 3000.3 - ageMs };
            await device.engine.start(STATE, { anchor });
            device.advanceTo(5000);
            expectOnGrid(device.clickTimesMs, anchor.uptimeMs);
          },
        ),
        { numRuns: 40 },
      );
    },
  );

  test.each([
    { latencyMs: 0, expected: { bar: 16, beat: 3 } },
    { latencyMs: 300, expected: { bar: 16, beat: 4 } },
  ])(
    "takes the next beat that $latencyMs ms of latency allows, with no count-in",
    async ({ latencyMs, expected }) => {
      const device = await startDevice({ latencyMs });
      device.events.length = 0;
      await device.engine.start(
        { ...STATE, countIn: true },
        { anchor: { beatIndex: 62, uptimeMs: 1100 } },
      );
      device.advanceTo(2000);
      expect(device.beats[0]).toMatchObject(expected);
    },
  );

  test("sounds on an output that never has a timestamp", async () => {
    const device = new SimulatedDevice({ hasTimestamps: false });
    await device.engine.start(STATE, { anchor: { beatIndex: 0, uptimeMs: 7 } });
    device.advanceTo(3000);
    expectOnGrid(device.clickTimesMs, 7);
  });
});

describe.each([
  {
    name: "an underrun",
    anyGap: fc.integer({ min: 2, max: 900 }),
    causeGap: (device, durationMs) => device.causeUnderrun(durationMs),
    // What was rendered before the report is late.
    getRecoveryMs: (device, durationMs) => durationMs + 55 + device.latencyMs,
  },
  {
    name: "a change of route",
    anyGap: anyRoute,
    causeGap: (device, route) => device.changeRoute(route),
    getRecoveryMs: () => 0,
  },
])("after $name", ({ anyGap, causeGap, getRecoveryMs }) => {
  function checkGaps(
    check: (device: SimulatedDevice, recoveredMs: number) => void,
  ) {
    return fc.assert(
      fc.asyncProperty(
        anyRoute,
        anyGap,
        fc.nat(470),
        async (route, gap, delayMs) => {
          const device = await startDevice(route);
          device.advanceTo(1000 + delayMs);
          causeGap(device, gap);
          const recoveredMs = device.nowMs + getRecoveryMs(device, gap);
          device.advanceTo(device.clickTimesMs[0] + 9.5 * BEAT_MS);
          check(device, recoveredMs);
        },
      ),
      { numRuns: 40 },
    );
  }

  test("clicks are within 1 ms of the old grid", () =>
    checkGaps(({ clickTimesMs }, recoveredMs) =>
      expectOnGrid(
        clickTimesMs.filter((timeMs) => timeMs > recoveredMs),
        clickTimesMs[0],
      ),
    ));

  test("no click is doubled or follows another closely", () =>
    checkGaps(({ clickTimesMs }) =>
      expect(Math.min(...getDifferences(clickTimesMs))).toBeGreaterThan(
        BEAT_MS / 2,
      ),
    ));

  test("the position in the bar is that of the old grid", () =>
    checkGaps(({ beats }) =>
      expect(beats.at(-1)).toMatchObject({ bar: 3, beat: 2 }),
    ));
});

test("a 40 ms underrun between two beats loses and moves no click", async () => {
  const device = await startDevice({ latencyMs: 40 });
  device.advanceTo(1200);
  device.causeUnderrun(40);
  device.advanceTo(4000);
  expect(getIntervalChangesMs(device)).toEqual([]);
});

test("the grid that a gap returns to includes the drift of the device's clock", async () => {
  const device = await startDevice({ sampleRate: 16_000, clockRatio: 1.0002 });
  device.advanceTo(100 + 120.2 * BEAT_MS);
  device.causeUnderrun(40);
  device.advanceTo(60_000);
  expect(getIntervalChangesMs(device)).toEqual([]);
});

test.each([undefined, { beatIndex: 0, uptimeMs: 0 }])(
  "timestamps that jitter by 20 ms move no click, with the anchor %j",
  async (anchor) => {
    const jittersMs = fc.sample(fc.integer({ min: -20, max: 20 }), 5000);
    const device = new SimulatedDevice({
      latencyMs: 80,
      getJitterMs: () => jittersMs.pop()!,
    });
    await device.engine.start(STATE, { anchor });
    device.advanceTo(20_000);
    expect(device.clickTimesMs.length).toBeGreaterThan(40);
    expect(getIntervalChangesMs(device)).toEqual([]);
  },
);

test.each([1, -1] as const)(
  "a nudge by %i changes exactly one interval, by 10 ms",
  async (direction) => {
    await fc.assert(
      fc.asyncProperty(
        anyRoute,
        anyBlockFrames,
        fc.nat(470),
        async (route, blockFrames, delayMs) => {
          const device = await startDevice(
            { ...route, blockFrames },
            { ...STATE, subdivision: "eighth" },
          );
          device.advanceTo(1520 + delayMs);
          await device.engine.nudge(direction);
          device.advanceTo(3500);
          expect(getIntervalChangesMs(device, BEAT_MS / 2)).toEqual([
            10 * direction,
          ]);
        },
      ),
      // The example is 5 ms before the bar line is rendered.
      {
        numRuns: 40,
        examples: [[{ sampleRate: 48_000, latencyMs: 0 }, 48, 460]],
      },
    );
  },
);

describe.each([0, 300])(
  "with %i ms of latency, just before a ramp's end is heard",
  (latencyMs) => {
    const ramp = parsePlaybackState({
      mode: "trainer",
      trainer: {
        startBpm: 120,
        endBpm: 120,
        barsPerStep: 1,
        endBehaviour: "stop",
      },
    });

    async function updateBeforeEnd(
      leadMs: number,
      fields: object,
      isLoad = false,
    ) {
      const device = await startDevice({ latencyMs }, ramp);
      device.advanceTo(2100 + latencyMs - leadMs);
      await device.engine.update({ ...ramp, ...fields }, { isLoad });
      device.advanceTo(3200 + latencyMs);
      return device;
    }

    describe.each([1, 150, 299])("by %i ms", (leadMs) => {
      test.each([
        { name: "a preset load", fields: { mode: "standard" }, isLoad: true },
        { name: "a new ramp", fields: {}, isLoad: true },
        {
          name: "leaving Trainer",
          fields: { mode: "standard" },
          isLoad: false,
        },
      ])("$name continues on the grid", async ({ fields, isLoad }) => {
        const device = await updateBeforeEnd(leadMs, fields, isLoad);
        expect(device.events.at(-1)).toMatchObject({ bar: 2, beat: 3 });
        expect(device.clickTimesMs.at(-1)).toBeCloseTo(3100 + latencyMs, 0);
      });

      test("an edit does not cancel the end", async () => {
        const device = await updateBeforeEnd(leadMs, { sound: "rim" });
        expect(device.events.at(-1)).toMatchObject({ type: "stopped" });
      });
    });
  },
);
