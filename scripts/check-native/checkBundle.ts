import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { relative } from "node:path";

const MAX_BYTECODE_BYTES = 4_000_000;
const NATIVE_MODULE_SPEC = "modules/click-engine/src/NativeClickEngine.ts";

const [bytecodePath, sourceMapPath] = process.argv.slice(2);
assert(
  bytecodePath && sourceMapPath,
  "Usage: checkBundle.ts <bytecode> <source map>",
);

const sourceMap = JSON.parse(readFileSync(sourceMapPath, "utf8")) as {
  sections: { map: { sources: string[] } }[];
};
const sourcePaths = sourceMap.sections
  .flatMap((section) => section.map.sources)
  .map((path) => relative(".", path));
assert(
  sourcePaths.includes(NATIVE_MODULE_SPEC),
  `${bytecodePath} lacks ${NATIVE_MODULE_SPEC}`,
);

const toolingPaths = sourcePaths.filter((path) =>
  /^(dev|test|scripts)\//.test(path),
);
assert(
  toolingPaths.length === 0,
  `${bytecodePath} contains ${toolingPaths.join(", ")}`,
);

const { size } = statSync(bytecodePath);
assert(
  size <= MAX_BYTECODE_BYTES,
  `${bytecodePath} is ${size} bytes, over ${MAX_BYTECODE_BYTES}`,
);
console.log(`${bytecodePath}: ${size} bytes`);
