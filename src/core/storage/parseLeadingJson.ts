import * as v from "valibot";

const JsonSchema = v.pipe(v.string(), v.parseJson());
const VALUE_END_PATTERN = /[,}\]]/g;

/** Parses the JSON value that `text` begins with. Returns undefined if that value is damaged. */
export function parseLeadingJson(text: string): unknown {
  for (const { index } of text.matchAll(VALUE_END_PATTERN)) {
    // A number ends before the delimiter, and an object ends with it.
    for (const length of [index, index + 1]) {
      const result = v.safeParse(JsonSchema, text.slice(0, length));
      if (result.success) {
        return result.output;
      }
    }
  }
  return undefined;
}
