import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";

import { bundleRelease, PLATFORMS } from "../bundleRelease";

const MAX_BYTECODE_BYTES = 4_000_000;
const NATIVE_MODULE_SPEC = "modules/click-engine/src/NativeClickEngine.ts";
const HERMESC_PATH = "node_modules/hermes-compiler/hermesc/linux64-bin/hermesc";

/** As in both release builds, debug information goes to a source map and not into the app. */
const HERMESC_FLAGS = ["-O", "-output-source-map", "-w", "-emit-binary"];

for (const { bundlePath, sourcePaths } of PLATFORMS.map(bundleRelease)) {
  assert(
    sourcePaths.includes(NATIVE_MODULE_SPEC),
    `${bundlePath} lacks ${NATIVE_MODULE_SPEC}`,
  );

  const toolingPaths = sourcePaths.filter((path) =>
    /^(dev|test|scripts)\//.test(path),
  );
  assert(
    toolingPaths.length === 0,
    `${bundlePath} contains ${toolingPaths.join(", ")}`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    ...HERMESC_FLAGS,
    "-out",
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${bytecodePath} is ${size} bytes, over ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${bytecodePath}: ${size} bytes`);
}
