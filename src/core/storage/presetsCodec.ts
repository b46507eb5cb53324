import * as v from "valibot";

import { createPresetId, type Preset, PresetSchema } from "../../models/Preset";
import { parseLeadingJson } from "./parseLeadingJson";
import type { Decoded, StorageCodec } from "./StorageCodec";

const StoredRecordsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.unknown()),
);

/** No nested object has these keys, and a quote inside a name is escaped. */
const RECORD_START_PATTERN = /(?=\{"(?:id|name)":)/;

function recoverRecords(damagedText: string): unknown[] {
  return damagedText
    .split(RECORD_START_PATTERN)
    .filter((part) => RECORD_START_PATTERN.test(part))
    .map(parseLeadingJson);
}

function assignUniqueIds(presets: readonly Preset[]): Preset[] {
  const usedIds = new Set<string>();
  return presets.map((preset) => {
    const id = usedIds.has(preset.id) ? createPresetId() : preset.id;
    usedIds.add(id);
    return { ...preset, id };
  });
}

/** A record whose start is damaged still has its "state" key. */
function countRecords(damagedText: string): number {
  return Math.max(
    ...['"id":', '"name":', '"state":'].map(
      (key) => damagedText.split(key).length - 1,
    ),
  );
}

function describeRepair(droppedCount: number): string {
  if (droppedCount <= 0) {
    return "Your saved presets were damaged. All that could be read have been kept.";
  }
  return droppedCount === 1
    ? "1 saved preset was damaged and has been removed."
    : `${droppedCount} saved presets were damaged and have been removed.`;
}

function decodePresets(text: string): Decoded<readonly Preset[]> {
  const stored = v.safeParse(StoredRecordsSchema, text);
  const records = stored.success ? stored.output : recoverRecords(text);
  const presets = records
    .map((record) => v.safeParse(PresetSchema, record))
    .flatMap((result) => (result.success ? [result.output] : []));
  const recordCount = stored.success ? records.length : countRecords(text);
  const isIntact = stored.success && presets.length === recordCount;
  return {
    value: assignUniqueIds(presets),
    repairMessage: isIntact
      ? null
      : describeRepair(recordCount - presets.length),
  };
}

export const presetsCodec: StorageCodec<readonly Preset[]> = {
  key: "presets",
  defaultValue: [],
  decode: decodePresets,
  encode: (presets) =>
    JSON.stringify(presets.map((preset, order) => ({ ...preset, order }))),
};
