import fc from "fast-check";

import {
  currentPresetAtom,
  presetsAtom,
} from "../../src/atoms/currentPresetAtoms";
import {
  deletePresetAtom,
  undoDeletionsAtom,
} from "../../src/atoms/presetDeletionAtoms";
import {
  movePresetAtom,
  renamePresetAtom,
  savePresetAtom,
} from "../../src/atoms/presetEditAtoms";
import { enterBpmAtom } from "../../src/atoms/tempoAtoms";
import { flushPromises, launchStore } from "../support/launchStore";

/** Each command applies one operation to the app and to the model: a plain array and an undo stack. */
const COMMANDS = {
  savePreset({ app: { store }, model }, { name, bpm }) {
    store.set(enterBpmAtom, bpm);
    store.set(savePresetAtom, name);
    model.currentId = store.get(presetsAtom).at(-1).id;
    model.presets.push({ id: model.currentId, name, state: { bpm } });
  },
  renamePreset({ app, model }, { index, name }) {
    if (!model.presets[index]) return;
    app.store.set(renamePresetAtom, model.presets[index].id, name);
    model.presets[index].name = name;
  },
  movePreset({ app, model }, { index, toIndex }) {
    if (!model.presets[index] || !model.presets[toIndex]) return;
    app.store.set(movePresetAtom, index, toIndex);
    model.presets.splice(toIndex, 0, ...model.presets.splice(index, 1));
  },
  deletePreset({ app, model }, { index }) {
    if (!model.presets[index]) return;
    app.store.set(deletePresetAtom, model.presets[index].id);
    model.deletions.unshift({
      neighbour: model.presets[index === 0 ? 1 : index - 1],
      offset: index === 0 ? 0 : 1,
      preset: model.presets.splice(index, 1)[0],
    });
  },
  undoDeletions({ app, model }) {
    app.store.set(undoDeletionsAtom);
    for (const { neighbour, offset, preset } of model.deletions.splice(0)) {
      const index = neighbour ? model.presets.indexOf(neighbour) + offset : 0;
      model.presets.splice(index, 0, preset);
    }
  },
  async expireUndo({ model }) {
    await jest.advanceTimersByTimeAsync(5000);
    model.deletions = [];
  },
  async restartApp(context) {
    context.app = await launchStore({ storage: context.app.storage });
    context.model.deletions = [];
  },
};

const anyCommand = fc.record({
  type: fc.constantFrom("savePreset", ...Object.keys(COMMANDS)),
  name: fc.string({ unit: "grapheme", minLength: 1 }),
  bpm: fc.integer({ min: 200, max: 4000 }).map((tenths) => tenths / 10),
  index: fc.nat(3),
  toIndex: fc.nat(3),
});

test("random edits and restarts leave the app and its storage equal to the model", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyCommand, { minLength: 20, maxLength: 50 }),
      async (commands) => {
        const model = { presets: [], deletions: [], currentId: null };
        const context = { app: await launchStore(), model };
        for (const command of commands) {
          await COMMANDS[command.type](context, command);
          await flushPromises();
          const { store, storage } = context.app;
          expect(store.get(presetsAtom)).toMatchObject(model.presets);
          expect(storage.readJson("presets") ?? []).toMatchObject(
            model.presets.map((preset, order) => ({ ...preset, order })),
          );
          expect(store.get(currentPresetAtom)?.id).toBe(
            model.presets.find(({ id }) => id === model.currentId)?.id,
          );
        }
      },
    ),
  );
});
