import { dequal } from "dequal";

const METER_FIELDS = ["meterNum", "meterDen", "grouping", "tempoUnit"];

/** By a control's name, the stored fields that it may change. Any other may change none. */
const RULES: [RegExp, string[]][] = [
  [
    /^(Faster|Slower|Tap tempo|Set tempo|Set \d|Play in time|Saved as|Decimal BPM)/,
    ["bpm", "decimalBpm"],
  ],
  [/^(Standard|Polyrhythm|Drift|Exit Trainer)$/, ["mode"]],
  [/^Start$/, ["mode", "bpm", "trainer"]],
  [/ clicks? per /, ["subdivision"]],
  [/ pulses$/, ["poly"]],
  [/^\d+%$|Rises and falls/, ["drift"]],
  [/swing ratio$/, ["swingPercent"]],
  [/^(Light|Dark|System)$/, ["theme"]],
  [/^Count-in$/, ["countIn"]],
  [/^Keep screen awake$/, ["keepAwake"]],
  [/^Play with other apps$/, ["mixWithOthers"]],
  [/^Haptics$/, ["haptics"]],
  [/^Save$/, [...METER_FIELDS, "presetNames", "currentPresetId"]],
  [/^(Move |Delete$|Undo$)/, ["presetNames", "currentPresetId"]],
];

/** `bpm` is the tempo on screen. A mode's setup is absent until the mode is first used. */
export function captureFields(storage, bpm: number) {
  const { lastState, ...settings } = storage.readJson("settings");
  const { accents, trainer, poly, drift, ...state } = lastState;
  const presets = storage.readJson("presets");
  return {
    ...settings,
    ...state,
    isPresetTempoReplaced: undefined,
    bpm,
    trainer: trainer ?? undefined,
    poly: poly ?? undefined,
    drift: drift ? [drift.amountPercent, drift.speed] : undefined,
    presetNames: presets.map(({ name }) => name),
    ...Object.fromEntries(
      accents.map((accent, index) => [`accent ${index + 1}`, accent]),
    ),
    ...Object.fromEntries(
      presets.map((preset) => [`preset ${preset.id}`, preset.state]),
    ),
  };
}

function listAllowedFields(controlName: string, after): string[] {
  if (/^(Next preset|Previous preset|Load )/.test(controlName)) {
    const accents = Object.keys(after).filter((field) =>
      field.startsWith("accent"),
    );
    const barFields =
      after.mode === "poly"
        ? []
        : [...METER_FIELDS, ...accents, "subdivision", "sound"];
    return ["currentPresetId", "mode", "bpm", after.mode, ...barFields];
  }
  if (/^(Click|Wood|Classic|Rim|8-bit)$/.test(controlName)) {
    return [after.mode === "poly" ? "poly" : "sound"];
  }
  if (controlName === "Overwrite") {
    return ["currentPresetId", `preset ${after.currentPresetId}`];
  }
  const [, cellNumber] = controlName.match(/^Beat (\d+)/) ?? [];
  if (cellNumber) return [`accent ${cellNumber}`];
  return RULES.find(([pattern]) => pattern.test(controlName))?.[1] ?? [];
}

/** Compares the fields that exist both before and after the action. */
export function listUnexpectedChanges(controlName: string, before, after) {
  const allowedFields = listAllowedFields(controlName, after);
  return Object.keys(after)
    .filter(
      (field) =>
        before[field] !== undefined && !dequal(before[field], after[field]),
    )
    .filter((field) => !allowedFields.includes(field))
    .map((field) => `"${controlName}" changed ${field}`);
}
