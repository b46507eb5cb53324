import * as v from "valibot";

import { JsonObjectSchema } from "../../models/JsonObject";
import {
  DEFAULT_SETTINGS,
  type Settings,
  SettingsSchema,
} from "../../models/Settings";
import { quantizeSettings } from "../tempo/stateTempo";
import { parseLeadingJson } from "./parseLeadingJson";
import type { Decoded, StorageCodec } from "./StorageCodec";

const StoredObjectSchema = v.pipe(v.string(), v.parseJson(), JsonObjectSchema);

function recoverFields(damagedText: string): [string, unknown][] {
  return Object.keys(SettingsSchema.entries).map((key) => {
    const [, textAfterKey = ""] = damagedText.split(`"${key}":`);
    return [key, parseLeadingJson(textAfterKey)];
  });
}

function decodeSettings(text: string): Decoded<Settings> {
  const stored = v.safeParse(StoredObjectSchema, text);
  const fields = stored.success
    ? Object.entries(stored.output)
    : recoverFields(text);
  const validFields = fields.filter(([key, value]) =>
    v.is(SettingsSchema, { [key]: value }),
  );
  const isIntact = stored.success && validFields.length === fields.length;
  return {
    value: quantizeSettings(
      v.parse(SettingsSchema, Object.fromEntries(validFields)),
    ),
    repairMessage: isIntact
      ? null
      : "Some saved settings were damaged and have been reset.",
  };
}

export const settingsCodec: StorageCodec<Settings> = {
  key: "settings",
  defaultValue: DEFAULT_SETTINGS,
  decode: decodeSettings,
  encode: (settings) => JSON.stringify(settings),
};
