import * as v from "valibot";

import { JsonObjectSchema } from "../../models/JsonObject";
import {
  DEFAULT_SETTINGS,
  type Settings,
  SettingsSchema,
} from "../../models/Settings";
import { quantizeSettings } from "../tempo/stateTempo";
import type { Decoded, StorageCodec } from "./StorageCodec";

const StoredObjectSchema = v.pipe(v.string(), v.parseJson(), JsonObjectSchema);

function decodeSettings(text: string): Decoded<Settings> {
  const stored = v.safeParse(StoredObjectSchema, text);
  if (!stored.success) {
    return { value: DEFAULT_SETTINGS, wasRepaired: true };
  }
  const fields = Object.entries(stored.output);
  const validFields = fields.filter(([key, value]) =>
    v.is(SettingsSchema, { [key]: value }),
  );
  return {
    value: quantizeSettings(
      v.parse(SettingsSchema, Object.fromEntries(validFields)),
    ),
    wasRepaired: validFields.length < fields.length,
  };
}

export const settingsCodec: StorageCodec<Settings> = {
  key: "settings",
  defaultValue: DEFAULT_SETTINGS,
  decode: decodeSettings,
  encode: (settings) => JSON.stringify(settings),
};
