import { dequal } from "dequal";
import { atom } from "jotai";

import { logError } from "../core/logError";
import { presetsCodec } from "../core/storage/presetsCodec";
import { settingsCodec } from "../core/storage/settingsCodec";
import type { StorageCodec } from "../core/storage/StorageCodec";
import { servicesAtom } from "./servicesAtom";

type ReadStatus = "pending" | "done" | "failed";

function createStorageAtoms<Value>(codec: StorageCodec<Value>) {
  const cacheAtom = atom(codec.defaultValue);
  const readStatusAtom = atom<ReadStatus>("pending");
  const repairMessageAtom = atom<string | null>(null);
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
      } catch (error) {
        logError(`storage.setItem("${codec.key}")`, error);
        set(hasWriteFailedAtom, true);
      }
    } while (value !== get(cacheAtom));
    set(isWritingAtom, false);
  });

  const applyStoredTextAtom = atom(null, (_get, set, text: string | null) => {
    const { value, repairMessage } =
      text === null
        ? { value: codec.defaultValue, repairMessage: null }
        : codec.decode(text);
    set(cacheAtom, value);
    set(repairMessageAtom, repairMessage);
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
      logError(`storage.getItem("${codec.key}")`, result.reason);
      set(readStatusAtom, "failed");
    }
  });

  const valueAtom = atom(
    (get) => get(cacheAtom),
    (get, set, value: Value) => {
      if (!dequal(value, get(cacheAtom))) {
        set(cacheAtom, value);
        void set(writeAtom);
      }
    },
  );

  return {
    key: codec.key,
    valueAtom,
    readAtom,
    writeAtom,
    readStatusAtom,
    repairMessageAtom,
    hasWriteFailedAtom,
  };
}

export const storedSettings = createStorageAtoms(settingsCodec);
export const storedPresets = createStorageAtoms(presetsCodec);

export const STORAGE_ATOMS = [storedPresets, storedSettings];

export const isStorageLoadingAtom = atom((get) =>
  STORAGE_ATOMS.some(({ readStatusAtom }) => get(readStatusAtom) === "pending"),
);

export const retryFailedWritesAtom = atom(null, (get, set) => {
  for (const { hasWriteFailedAtom, writeAtom } of STORAGE_ATOMS) {
    if (get(hasWriteFailedAtom)) {
      void set(writeAtom);
    }
  }
});

/** Reads each key that is unread, and repeats each write that failed. */
export const syncStorageAtom = atom(null, (get, set) => {
  for (const { readStatusAtom, readAtom } of STORAGE_ATOMS) {
    if (get(readStatusAtom) !== "done") {
      void set(readAtom);
    }
  }
  set(retryFailedWritesAtom);
});
