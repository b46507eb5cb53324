import { readFileSync } from "node:fs";

import { loadWasmModule } from "../../dev/engine/loadWasmModule";
import {
  computeSourceHash,
  SOURCE_HASH_PATH,
} from "../../scripts/build-engine/wasmBuild";

test("core.wasm matches the C++ sources (if not, run npm run build:engine)", () => {
  expect(readFileSync(SOURCE_HASH_PATH, "utf8").trim()).toBe(
    computeSourceHash(),
  );
});

test("core.wasm has no imports, so it cannot log or read a clock", () => {
  expect(WebAssembly.Module.imports(loadWasmModule())).toEqual([]);
});
