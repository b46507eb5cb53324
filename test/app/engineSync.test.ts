import { togglePlaybackAtom } from "../../src/atoms/playbackAtoms";
import { savePresetAtom } from "../../src/atoms/presetEditAtoms";
import {
  themeSettingAtom,
  volumePercentAtom,
} from "../../src/atoms/settingsAtoms";
import { turnWheelAtom } from "../../src/atoms/tempoAtoms";
import { flushPromises, launchStore } from "../support/launchStore";

test.each([
  { name: "a theme", atom: themeSettingAtom, value: "dark", updateCount: 0 },
  { name: "saving a preset", atom: savePresetAtom, value: "A", updateCount: 0 },
  {
    name: "the same volume",
    atom: volumePercentAtom,
    value: 100,
    updateCount: 0,
  },
  { name: "a new volume", atom: volumePercentAtom, value: 50, updateCount: 1 },
])(
  "$name sends $updateCount engine updates",
  async ({ atom, value, updateCount }) => {
    const { store, clickEngine } = await launchStore();
    store.set(togglePlaybackAtom);
    const update = jest.spyOn(clickEngine, "update");
    store.set(atom, value);
    expect(update).toHaveBeenCalledTimes(updateCount);
  },
);

test("a notch past 400 writes nothing", async () => {
  const { store, storage } = await launchStore();
  store.set(turnWheelAtom, 280);
  await flushPromises();
  store.set(turnWheelAtom, 1);
  await flushPromises();
  expect(storage.writtenKeys).toEqual(["settings"]);
});
