import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { WASM_PATH } from "../../dev/engine/loadWasmModule";

export const SOURCE_HASH_PATH = path.join(
  path.dirname(WASM_PATH),
  "core.sources.sha256",
);

const SOURCE_DIRECTORY = path.join(__dirname, "../../modules/click-engine/cpp");

const EXPORTED_FUNCTIONS = [
  "malloc",
  "tw_create_engine",
  "tw_describe_error",
  "tw_get_poll_delay_ms",
  "tw_is_playing",
  "tw_prepare_output",
  "tw_read_events",
  "tw_render",
  "tw_report_timestamp",
  "tw_send_signal",
  "tw_start",
  "tw_take_output_command",
  "tw_update",
];

const COMPILER_FLAGS = [
  "--target=wasm32-wasi",
  "-std=c++20",
  "-O2",
  "-msimd128",
  "-mbulk-memory",
  "-ffp-contract=off",
  "-fno-exceptions",
  "-fno-rtti",
  "-mexec-model=reactor",
  // The default snprintf refers to stderr, which would add WASI imports.
  "-lc-printscan-long-double",
  "-Wl,--strip-all",
  ...EXPORTED_FUNCTIONS.map((name) => `-Wl,--export=${name}`),
];

function listSourceFiles(): string[] {
  return readdirSync(SOURCE_DIRECTORY)
    .filter((name) => name.startsWith("tw_"))
    .sort();
}

/** Covers the flags and the sources, whatever line endings Git checked out. */
export function computeSourceHash(): string {
  const hash = createHash("sha256").update(COMPILER_FLAGS.join(" "));
  for (const name of listSourceFiles()) {
    const source = readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8");
    hash.update(name).update(source.replaceAll("\r\n", "\n"));
  }
  return hash.digest("hex");
}

export function compileWasm(): void {
  const units = listSourceFiles().filter((name) => name.endsWith(".cpp"));
  execFileSync("clang++", [...COMPILER_FLAGS, ...units, "-o", WASM_PATH], {
    cwd: SOURCE_DIRECTORY,
    stdio: "inherit",
  });
}
