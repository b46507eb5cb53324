import {
  currentPresetAtom,
  presetsAtom,
  stepPresetAtom,
} from "../../src/atoms/currentPresetAtoms";
import { noticeAtom, runNoticeActionAtom } from "../../src/atoms/noticeAtoms";
import { togglePlaybackAtom } from "../../src/atoms/playbackAtoms";
import { savePresetAtom } from "../../src/atoms/presetEditAtoms";
import {
  countInAtom,
  engineStateAtom,
  themeSettingAtom,
} from "../../src/atoms/settingsAtoms";
import { storedSettings } from "../../src/atoms/storageAtoms";
import { shiftBpmAtom } from "../../src/atoms/tempoAtoms";
import release from "../fixtures/stored-1.0.0.json";
import latestRelease from "../fixtures/stored-1.1.0.json";
import { InMemoryStorage } from "../standIns/InMemoryStorage";
import { setAppState } from "../support/appState";
import { takeLoggedLines } from "../support/consoleLog";
import { flushPromises, launchStore } from "../support/launchStore";

const launchWithEntries = (entries) =>
  launchStore({ storage: new InMemoryStorage(entries) });

test.each([
  ["1.0.0", release],
  ["1.1.0", latestRelease],
])("opens everything that release %s stored", async (_version, stored) => {
  const { store } = await launchWithEntries(stored);
  expect(store.get(storedSettings.valueAtom)).toMatchObject(stored.settings);
  expect(
    store.get(presetsAtom).map((preset, order) => ({ ...preset, order })),
  ).toMatchObject(stored.presets);
  expect(store.get(noticeAtom)).toBeNull();
});

test.each(["settings", "presets"])(
  "reports the repair of %s once",
  async (key) => {
    const { store, storage } = await launchWithEntries({ [key]: "{" });
    expect(store.get(noticeAtom).message).toContain(
      `saved ${key} were damaged`,
    );
    const restarted = await launchStore({ storage });
    expect(restarted.store.get(noticeAtom)).toBeNull();
  },
);

test("treats a current id that matches no preset as none", async () => {
  const { store } = await launchWithEntries({
    presets: release.presets,
    settings: { currentPresetId: "unknown" },
  });
  expect(store.get(currentPresetAtom)).toBeNull();
  store.set(stepPresetAtom, 1);
  expect(store.get(currentPresetAtom).id).toBe(release.presets[0].id);
});

test("keeps a generated preset id across restarts", async () => {
  const { store, storage } = await launchWithEntries({
    presets: [{ name: "No id" }],
  });
  const restarted = await launchStore({ storage });
  expect(restarted.store.get(presetsAtom)).toEqual(store.get(presetsAtom));
});

test("keeps every change that is made in one tick", async () => {
  const { store, storage } = await launchStore();
  for (let index = 0; index < 50; index++) {
    store.set(shiftBpmAtom, 1);
    store.set(savePresetAtom, `Song ${index}`);
  }
  store.set(themeSettingAtom, "dark");
  await flushPromises();
  expect(storage.readJson("presets")).toHaveLength(50);
  expect(storage.readJson("settings")).toMatchObject({
    theme: "dark",
    lastState: { bpm: 170 },
  });
});

test("a slow write does not overwrite a later one", async () => {
  const { store, storage } = await launchStore();
  storage.delaysMs = [500, 10, 10];
  [1, 2, 3].forEach((deltaBpm) => store.set(shiftBpmAtom, deltaBpm));
  await jest.advanceTimersByTimeAsync(1000);
  expect(storage.readJson("settings").lastState.bpm).toBe(126);
  expect(storage.writtenKeys).toHaveLength(2);
});

test("writes nothing before loading ends", async () => {
  const storage = new InMemoryStorage(release);
  storage.delaysMs = [500, 500];
  const { store } = await launchStore({ storage });
  store.set(countInAtom, false);
  await jest.advanceTimersByTimeAsync(400);
  expect(storage.writtenKeys).toEqual([]);
});

describe("a failed read", () => {
  async function launchUnreadable() {
    const storage = new InMemoryStorage(release);
    storage.unreadableKeys.add("settings");
    return { ...(await launchStore({ storage })), log: takeLoggedLines() };
  }

  test("logs its cause", async () => {
    expect((await launchUnreadable()).log).toEqual([
      expect.stringContaining("Cannot read settings"),
    ]);
  });

  test("plays the stored setup once Retry has read it", async () => {
    const { store, storage, clickEngine } = await launchUnreadable();
    store.set(togglePlaybackAtom);
    storage.unreadableKeys.clear();
    store.set(runNoticeActionAtom);
    await flushPromises();
    clickEngine.advanceClock(3000);
    expect(clickEngine.events.at(-1).bpm).toBe(release.settings.lastState.bpm);
  });

  test("is reported with Retry", async () => {
    const { store } = await launchUnreadable();
    expect(store.get(noticeAtom)).toMatchObject({
      message: expect.stringContaining("read your settings"),
      actionLabel: "Retry",
    });
  });

  test("protects the key from being overwritten", async () => {
    const { store, storage } = await launchUnreadable();
    store.set(shiftBpmAtom, 1);
    await flushPromises();
    expect(storage.readJson("settings")).toEqual(release.settings);
  });

  test("is recovered by Retry", async () => {
    const { store, storage } = await launchUnreadable();
    storage.unreadableKeys.clear();
    store.set(runNoticeActionAtom);
    await flushPromises();
    expect(store.get(engineStateAtom)).toMatchObject(
      release.settings.lastState,
    );
    expect(store.get(noticeAtom)).toBeNull();
  });
});

describe("a failed write", () => {
  async function failSave(entries = {}) {
    const app = await launchWithEntries(entries);
    app.storage.unwritableKeys.add("presets");
    app.store.set(savePresetAtom, "Encore");
    await flushPromises();
    return { ...app, log: takeLoggedLines() };
  }

  test("logs its cause", async () => {
    expect((await failSave()).log).toEqual([
      expect.stringContaining("Cannot write presets"),
    ]);
  });

  test("is reported ahead of a repair", async () => {
    const { store } = await failSave({ settings: "{" });
    expect(store.get(noticeAtom).actionLabel).toBe("Retry");
  });

  test("is tried again when the app leaves the foreground", async () => {
    const { storage } = await failSave();
    storage.unwritableKeys.clear();
    setAppState("background");
    await flushPromises();
    expect(storage.readJson("presets")).toMatchObject([{ name: "Encore" }]);
  });

  test("is reported with Retry", async () => {
    const { store } = await failSave();
    expect(store.get(noticeAtom)).toMatchObject({
      message: "Couldn’t save your presets.",
      actionLabel: "Retry",
    });
  });

  test("is recovered by Retry", async () => {
    const { store, storage } = await failSave();
    storage.unwritableKeys.clear();
    store.set(runNoticeActionAtom);
    await flushPromises();
    expect(storage.readJson("presets")).toMatchObject([{ name: "Encore" }]);
    expect(store.get(noticeAtom)).toBeNull();
  });
});
