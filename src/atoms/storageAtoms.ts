import { atom } from "jotai";

import { presetsCodec } from "../core/storage/presetsCodec";
import { settingsCodec } from "../core/storage/settingsCodec";
import type { StorageCodec } from "../core/storage/StorageCodec";
import { servicesAtom } from "./servicesAtom";

type ReadStatus = "pending" | "done" | "failed";

function createStorageAtoms<Value>(codec: StorageCodec<Value>) {
  const cacheAtom = atom(codec.defaultValue);
  const readStatusAtom = atom<ReadStatus>("pending");
  const wasRepairedAtom = atom(false);
  const hasWriteFailedAtom = atom(false);
  const isWritingAtom = atom(false);

  /** Writes go one at a time. Changes made during a write collapse into the next one. */
  const writeAtom = atom(null, async (get, set) => {
    // Writing over a key that was not read would destroy its contents.
    if (get(readStatusAtom) !== "done" || get(isWritingAtom)) {
      return;
    }
    set(isWritingAtom, true);
    let value: Value;
    do {
      value = get(cacheAtom);
      try {
        await get(servicesAtom).storage.setItem(codec.key, codec.encode(value));
        set(hasWriteFailedAtom, false);
      } catch {
        set(hasWriteFailedAtom, true);
      }
    } while (value !== get(cacheAtom));
    set(isWritingAtom, false);
  });

  const applyStoredTextAtom = atom(null, (_get, set, text: string | null) => {
    const { value, wasRepaired } =
      text === null
        ? { value: codec.defaultValue, wasRepaired: false }
        : codec.decode(text);
    set(cacheAtom, value);
    set(wasRepairedAtom, wasRepaired);
    set(readStatusAtom, "done");
    // Repairs and generated ids are stored, so that they happen once.
    if (text !== null && codec.encode(value) !== text) {
      void set(writeAtom);
    }
  });

  const readAtom = atom(null, async (get, set) => {
    const [result] = await Promise.allSettled([
      get(servicesAtom).storage.getItem(codec.key),
    ]);
    // An overlapping retry has finished first, and the user may have edited since.
    if (get(readStatusAtom) === "done") {
      return;
    }
    if (result.status === "fulfilled") {
      set(applyStoredTextAtom, result.value);
    } else {
      set(readStatusAtom, "failed");
    }
  });

  const valueAtom = atom(
    (get) => get(cacheAtom),
    (_get, set, value: Value) => {
      set(cacheAtom, value);
      void set(writeAtom);
    },
  );

  return {
    key: codec.key,
    valueAtom,
    readAtom,
    writeAtom,
    readStatusAtom,
    wasRepairedAtom,
    hasWriteFailedAtom,
  };
}

export const storedSettings = createStorageAtoms(settingsCodec);
export const storedPresets = createStorageAtoms(presetsCodec);

export const STORED_KEYS = [storedPresets, storedSettings];

export const isStorageLoadingAtom = atom((get) =>
  STORED_KEYS.some(({ readStatusAtom }) => get(readStatusAtom) === "pending"),
);

/** Reads each key that is unread, and repeats each write that failed. */
export const syncStorageAtom = atom(null, async (get, set) => {
  await Promise.all(
    STORED_KEYS.map(async (stored) => {
      if (get(stored.readStatusAtom) !== "done") {
        await set(stored.readAtom);
      } else if (get(stored.hasWriteFailedAtom)) {
        await set(stored.writeAtom);
      }
    }),
  );
});
