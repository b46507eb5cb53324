import fc from "fast-check";

import { presetsCodec } from "../../src/core/storage/presetsCodec";
import { settingsCodec } from "../../src/core/storage/settingsCodec";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import release from "../fixtures/stored-1.0.0.json";

const decodeSettings = (value: unknown) =>
  settingsCodec.decode(JSON.stringify(value));
const decodePresets = (value: unknown) =>
  presetsCodec.decode(JSON.stringify(value));
const getNames = (presets: readonly { name: string }[]) =>
  presets.map(({ name }) => name);

describe("settings", () => {
  test("default to the documented values", () => {
    expect(decodeSettings({}).value).toMatchObject({
      theme: "system",
      decimalBpm: false,
      haptics: false,
      keepAwake: true,
      swingPercent: 66,
      countIn: false,
      volumePercent: 100,
      mixWithOthers: false,
      lastState: {
        tempoUnit: "cell",
        bpm: 120,
        meterNum: 4,
        meterDen: 4,
        subdivision: "quarter",
        sound: "click",
      },
    });
  });

  test.each([
    ["theme", "sepia"],
    ["swingPercent", 90],
    ["keepAwake", null],
    ["lastState", []],
    ["lastState", { bpm: 401 }],
    ["lastState", { accents: [] }],
    ["lastState", { meterNum: 3, accents: ["strong"] }],
    ["lastState", { meterNum: 7, grouping: [4, 4] }],
    ["lastState", { trainer: { step: 0 } }],
  ])("a corrupt %s (%j) is reset alone", (key, value) => {
    expect(decodeSettings({ ...release.settings, [key]: value })).toMatchObject(
      {
        value: { ...release.settings, [key]: DEFAULT_SETTINGS[key] },
        repairMessage: expect.stringContaining("damaged"),
      },
    );
  });

  test.each([
    [{ meterNum: 3 }, { accents: ["strong", "normal", "normal"] }],
    [{ accents: ["silent", "strong"] }, { meterNum: 2 }],
    [{ grouping: [2, 3] }, { meterNum: 5 }],
    [{ grouping: [3, 3] }, { tempoUnit: "cell" }],
    [{ meterNum: 6, tempoUnit: "dotted" }, { grouping: [3, 3] }],
    [{ grouping: [2, 3], tempoUnit: "dotted" }, { tempoUnit: "cell" }],
    [{ mode: "trainer", bpm: 80 }, { trainer: { startBpm: 80, endBpm: 100 } }],
    [
      { mode: "poly", poly: { b: 7 } },
      { poly: { a: 3, b: 7, soundA: "wood" } },
    ],
    [{ mode: "drift", bpm: 80, drift: { targetBpm: 95 } }, { bpm: 95 }],
  ])("the missing fields of %j fit those present", (lastState, expected) => {
    expect(decodeSettings({ lastState })).toMatchObject({
      value: { lastState: expected },
      repairMessage: null,
    });
  });

  test.each(["", '{"theme":"da', "null", "[]", "7"])("%j is reset", (text) => {
    expect(settingsCodec.decode(text)).toEqual({
      value: DEFAULT_SETTINGS,
      repairMessage: expect.stringContaining("damaged"),
    });
  });
});

test("damaged text inside lastState keeps the preferences on both sides of it", () => {
  const text = JSON.stringify(release.settings).replace('"bpm"', '"bpm');
  expect(settingsCodec.decode(text)).toMatchObject({
    value: { ...release.settings, lastState: DEFAULT_SETTINGS.lastState },
    repairMessage: expect.stringContaining("damaged"),
  });
});

describe("presets", () => {
  const [first, ...others] = release.presets;

  test.each([
    [null],
    ["text"],
    [[]],
    [{ name: 7 }],
    [{ state: { bpm: "fast" } }],
  ])("the corrupt record %j is dropped alone", (record) => {
    const { value, repairMessage } = decodePresets([first, record, ...others]);
    expect(getNames(value)).toEqual(getNames(release.presets));
    expect(repairMessage).toContain("damaged");
  });

  test("text truncated at any index keeps exactly its complete records", () => {
    const text = JSON.stringify(release.presets);
    for (let length = 0; length < text.length; length++) {
      const truncated = text.slice(0, length);
      const complete = release.presets.filter((preset) =>
        truncated.includes(JSON.stringify(preset)),
      );
      const { value, repairMessage } = presetsCodec.decode(truncated);
      expect(JSON.parse(presetsCodec.encode(value))).toMatchObject(complete);
      expect(repairMessage).toContain("damaged");
    }
  });

  test("a damaged character at any index costs one record at most", () => {
    const text = JSON.stringify(release.presets);
    const expectedStates = presetsCodec
      .decode(text)
      .value.map(({ state }) => JSON.stringify(state));
    for (let index = 0; index < text.length; index++) {
      const { value } = presetsCodec.decode(
        `${text.slice(0, index)}\0${text.slice(index + 1)}`,
      );
      const intact = value.filter(({ state }) =>
        expectedStates.includes(JSON.stringify(state)),
      );
      expect(intact.length).toBeGreaterThanOrEqual(release.presets.length - 1);
    }
  });

  test.each(["{}", "null", '"text"'])("%s is reset", (text) => {
    expect(presetsCodec.decode(text)).toEqual({
      value: [],
      repairMessage: expect.stringContaining("damaged"),
    });
  });

  test("the array index decides the order", () => {
    const { value } = decodePresets([
      { name: "A", order: 9 },
      { name: "B", order: 2 },
    ]);
    expect(JSON.parse(presetsCodec.encode(value))).toMatchObject([
      { name: "A", order: 0 },
      { name: "B", order: 1 },
    ]);
  });

  test("records that share an id are both kept, with distinct ids", () => {
    const { value } = decodePresets([first, first]);
    expect(new Set(value.map(({ id }) => id)).size).toBe(2);
  });
});

test.each([settingsCodec, presetsCodec])(
  "the repair of any damage to $key needs no second repair",
  (codec) => {
    const text = JSON.stringify(release[codec.key]);
    const insertedText = fc.string({
      unit: fc.constantFrom(...'{}[],:"\\ 0e-x'),
    });
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(40),
        insertedText,
        (index, removedLength, inserted) => {
          const { value } = codec.decode(
            text.slice(0, index) + inserted + text.slice(index + removedLength),
          );
          expect(codec.decode(codec.encode(value))).toEqual({
            value,
            repairMessage: null,
          });
        },
      ),
      { numRuns: 1000 },
    );
  },
);

test.each([
  ['[{"name":7},{"name":"A"}]', "1 saved preset was"],
  [
    '[{"id":"a","state":{x}},{"i#":"b","state":{}},{"id":"c","state":{}}]',
    "2 saved presets were",
  ],
])("the repair of %s says how many presets went", (text, expected) => {
  expect(presetsCodec.decode(text).repairMessage).toContain(expected);
});

test.each([settingsCodec, presetsCodec])(
  "recovering $key parses each character at most twice",
  (codec) => {
    const text = `[{"id":"a","lastState":${"[".repeat(1000)}${"],".repeat(1000)}`;
    const parse = jest.spyOn(JSON, "parse");
    codec.decode(text);
    const parsedText = parse.mock.calls.map(([part]) => part).join("");
    parse.mockRestore();
    expect(parsedText.length).toBeLessThanOrEqual(2 * text.length);
  },
);
