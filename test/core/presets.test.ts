import { parsePresetName } from "../../src/core/presets/presetName";
import { restorePreset } from "../../src/core/presets/presetOrder";

test.each(["\u200b", "\u2060\u00ad", " \ufe0f\u3164 ", "\u2800", "\u0007"])(
  "the invisible name %j is empty",
  (text) => {
    expect(parsePresetName(text, []).message).toBe("Enter a name");
  },
);

test.each(["Song\u00a01", "Song  1", "Song\t1", "So\u200bng \u200e 1"])(
  "%j clashes with the name that it looks like",
  (text) => {
    expect(parsePresetName(text, ["Song 1"]).message).toBe(
      "Another preset has this name",
    );
  },
);

test("a name keeps the joiners of its emoji", () => {
  expect(parsePresetName("👩\u200d🎤", [])).toMatchObject({
    value: "👩\u200d🎤",
  });
});

test.each([
  {
    ids: "5124",
    id: "3",
    neighbours: { previousId: "2", nextId: "4" },
    expected: "51234",
  },
  { ids: "5234", id: "1", neighbours: { nextId: "2" }, expected: "51234" },
  { ids: "2", id: "1", neighbours: {}, expected: "12" },
])(
  "restoring $id into $ids gives $expected",
  ({ ids, id, neighbours, expected }) => {
    const presets = Array.from(ids, (otherId) => ({ id: otherId }));
    const restored = restorePreset(presets, { id }, neighbours);
    expect(restored.map((preset) => preset.id).join("")).toBe(expected);
  },
);
