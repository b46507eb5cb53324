import { readFileSync } from "node:fs";
import path from "node:path";

export const WASM_PATH = path.join(__dirname, "core.wasm");

let cachedModule: WebAssembly.Module | undefined;

/** Node only. The browser fetches the same file. */
export function loadWasmModule(): WebAssembly.Module {
  cachedModule ??= new WebAssembly.Module(readFileSync(WASM_PATH));
  return cachedModule;
}
