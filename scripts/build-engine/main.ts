import { chmodSync, writeFileSync } from "node:fs";

import { WASM_PATH } from "../../dev/engine/loadWasmModule";
import { compileWasm, computeSourceHash, SOURCE_HASH_PATH } from "./wasmBuild";

compileWasm();
// The linker marks its output executable.
chmodSync(WASM_PATH, 0o644);
writeFileSync(SOURCE_HASH_PATH, `${computeSourceHash()}\n`);
