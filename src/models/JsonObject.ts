import * as v from "valibot";

/** Valibot's object schemas accept arrays, which would pass as "all fields missing". */
export const JsonObjectSchema = v.custom<Record<string, unknown>>(
  (input) =>
    typeof input === "object" && input !== null && !Array.isArray(input),
  "expected a JSON object",
);
