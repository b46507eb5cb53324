import { togglePlaybackAtom } from "../../src/atoms/playbackAtoms";
import { decimalBpmAtom } from "../../src/atoms/settingsAtoms";
import {
  displayedBpmAtom,
  enterBpmAtom,
  turnWheelAtom,
} from "../../src/atoms/tempoAtoms";
import { formatBpm, parseBpm } from "../../src/core/tempo/bpm";
import { flushPromises, launchStore } from "../support/launchStore";

const TEMPO_TEXTS = Array.from(
  { length: 3801 },
  (_, index) => `${20 + Math.floor(index / 10)}.${index % 10}`,
);

test("entry, display, storage and the engine agree on all 3,801 tempos", async () => {
  const { store, storage, clickEngine } = await launchStore();
  store.set(decimalBpmAtom, true);
  for (const text of TEMPO_TEXTS) {
    store.set(enterBpmAtom, parseBpm(text).value);
    store.set(togglePlaybackAtom);
    clickEngine.advanceClock(text === "20.0" ? 110 : 10);
    const playedBpm = clickEngine.events.at(-1).bpm;
    store.set(togglePlaybackAtom);
    await flushPromises();

    expect({
      displayed: formatBpm(store.get(displayedBpmAtom), { padTenths: true }),
      stored: /"bpm":([^,]+)/.exec(storage.items.get("settings"))[1],
      playedBpm,
    }).toEqual({
      displayed: text,
      stored: text.replace(".0", ""),
      playedBpm: Number(text),
    });
  }
});

test("the wheel reaches all 3,801 tempos in exact steps", async () => {
  const { store } = await launchStore();
  store.set(decimalBpmAtom, true);
  store.set(enterBpmAtom, 20);
  const tempos = TEMPO_TEXTS.map(() => {
    const bpm = store.get(displayedBpmAtom);
    store.set(turnWheelAtom, 1);
    return bpm;
  });
  expect(tempos).toEqual(TEMPO_TEXTS.map(Number));
});
