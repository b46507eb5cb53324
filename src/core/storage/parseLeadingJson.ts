import * as v from "valibot";

const JsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns the length of the JSON value that `text` begins with, in one pass. */
function findValueEnd(text: string): number | undefined {
  let depth = 0;
  let isInString = false;
  for (const { 0: token, index } of text.matchAll(/\\.|["{}[\],]/g)) {
    if (token === '"') {
      isInString = !isInString;
    } else if (isInString) {
      continue;
    } else if (token === "{" || token === "[") {
      depth += 1;
    } else if (depth === 0) {
      // A primitive ends before its delimiter.
      return index;
    } else if (token !== "," && --depth === 0) {
      return index + 1;
    }
  }
  return undefined;
}

/** Parses the JSON value that `text` begins with. Returns undefined if that value is damaged. */
export function parseLeadingJson(text: string): unknown {
  const result = v.safeParse(
    JsonSchema,
    text.slice(0, findValueEnd(text) ?? 0),
  );
  return result.success ? result.output : undefined;
}
