import { OfflineHost } from "../../dev/engine/OfflineHost";
import { createClickEngine } from "../../modules/click-engine/src/createClickEngine";
import { parsePlaybackState } from "../../modules/click-engine/src/parsePlaybackState";
import type { EngineEvent } from "../../src/core/services/ClickEngine";

const STATE = parsePlaybackState({ meterNum: 1 });

/** Keeps events in flight, as the bridge to a busy JavaScript thread does. */
class DelayedHost extends OfflineHost {
  private readonly deliveries: (() => void)[] = [];

  onEvents(listener: (values: number[]) => void) {
    super.onEvents((values) => this.deliveries.push(() => listener(values)));
  }

  deliverEvents() {
    this.deliveries.splice(0).forEach((deliver) => deliver());
  }
}

async function playFirstBeat() {
  const host = new DelayedHost({ sampleRate: 8000 });
  const engine = createClickEngine(host);
  const events: EngineEvent[] = [];
  const unsubscribe = engine.subscribe((event) => events.push(event));
  await engine.start(STATE);
  host.advanceTo(200);
  return { host, engine, events, unsubscribe };
}

test("a beat in flight is dropped after stop", async () => {
  const { host, engine, events } = await playFirstBeat();
  engine.stop();
  host.deliverEvents();
  expect(events).toEqual([{ type: "stopped" }]);
});

test("a late stopped does not end the next run", async () => {
  const { host, engine, events } = await playFirstBeat();
  engine.stop();
  await engine.start({ ...STATE, bpm: 90 });
  host.advanceTo(300);
  host.deliverEvents();
  expect(events).toMatchObject([{ type: "beat", bpm: 90 }]);
});

test("a late beat of an earlier load does not mark the latest one as applied", async () => {
  const { host, engine, events } = await playFirstBeat();
  await engine.update({ ...STATE, bpm: 100 }, { isLoad: true });
  host.advanceTo(700);
  await engine.update({ ...STATE, bpm: 90 }, { isLoad: true });
  host.advanceTo(1300);
  host.deliverEvents();
  expect(events.slice(-4)).toMatchObject([
    { type: "beat", bpm: 100 },
    { type: "barComplete" },
    { type: "changeApplied" },
    { type: "beat", bpm: 90 },
  ]);
});

test("a listener gets nothing after unsubscribing", async () => {
  const { host, events, unsubscribe } = await playFirstBeat();
  unsubscribe();
  host.deliverEvents();
  expect(events).toEqual([]);
});

test("a start that the host refuses leaves no run behind", async () => {
  const { host, engine, events } = await playFirstBeat();
  host.start = () => Promise.reject(new Error("audio focus was denied"));
  await expect(engine.start(STATE)).rejects.toThrow("denied");
  await engine.update(STATE, { isLoad: true });
  expect(events).toEqual([]);
  expect(await engine.getStatus()).toEqual({ isPlaying: false });
});

test("a meter that is put back is no longer pending", async () => {
  const { engine, events } = await playFirstBeat();
  await engine.update({ ...STATE, meterDen: 8 });
  await engine.update(STATE);
  expect(events).toEqual([
    { type: "changeDeferred", change: "barShape" },
    { type: "changeApplied" },
  ]);
});

test("a meter that is put back after its bar was rendered is pending again", async () => {
  const { host, engine, events } = await playFirstBeat();
  await engine.update({ ...STATE, meterDen: 8 });
  host.advanceTo(700);
  await engine.update(STATE);
  host.deliverEvents();
  expect(events.slice(-2)).toMatchObject([
    { type: "changeDeferred" },
    { type: "beat", bar: 2 },
  ]);
});

test("a change of mode is reported as a load", async () => {
  const { engine, events } = await playFirstBeat();
  await engine.update({ ...STATE, mode: "drift" });
  expect(events).toEqual([{ type: "changeDeferred", change: "load" }]);
});
