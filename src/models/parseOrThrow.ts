import * as v from "valibot";

function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.expected === "never") {
    return "unknown field";
  }
  return issue.input === undefined ? "missing field" : issue.message;
}

/** Like `v.parse`, but the error's message starts with the invalid field, under `path`. */
export function parseOrThrow<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  path: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const fieldPath = [path, v.getDotPath(issue)].filter(Boolean).join(".");
  throw new Error(`${fieldPath}: ${describeIssue(issue)}`);
}
