import { Allow, parse as parsePartialJson } from "partial-json";
import * as v from "valibot";

import { createPresetId, type Preset, PresetSchema } from "../../models/Preset";
import type { Decoded, StorageCodec } from "./StorageCodec";

const RecordsSchema = v.array(v.unknown());
const StoredRecordsSchema = v.pipe(v.string(), v.parseJson(), RecordsSchema);

/** Returns the complete records that precede the damage in a truncated array. */
function recoverRecords(text: string): unknown[] {
  try {
    return v.parse(RecordsSchema, parsePartialJson(text, Allow.ARR));
  } catch {
    return [];
  }
}

function assignUniqueIds(presets: readonly Preset[]): Preset[] {
  const usedIds = new Set<string>();
  return presets.map((preset) => {
    const id = usedIds.has(preset.id) ? createPresetId() : preset.id;
    usedIds.add(id);
    return { ...preset, id };
  });
}

function decodePresets(text: string): Decoded<readonly Preset[]> {
  const stored = v.safeParse(StoredRecordsSchema, text);
  const records = stored.success ? stored.output : recoverRecords(text);
  const presets = records
    .map((record) => v.safeParse(PresetSchema, record))
    .flatMap((result) => (result.success ? [result.output] : []));
  return {
    value: assignUniqueIds(presets),
    wasRepaired: !stored.success || presets.length < records.length,
  };
}

export const presetsCodec: StorageCodec<readonly Preset[]> = {
  key: "presets",
  defaultValue: [],
  decode: decodePresets,
  encode: (presets) =>
    JSON.stringify(presets.map((preset, order) => ({ ...preset, order }))),
};
