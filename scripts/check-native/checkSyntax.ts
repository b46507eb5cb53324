import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import type { Node } from "web-tree-sitter";
import { Language, Parser } from "web-tree-sitter";

/** What the Objective-C grammar cannot read: two macros and the one C++ method. */
const UNPARSABLE_CODE = /^NS_ASSUME_NONNULL_(BEGIN|END)$|^- \(std::[^}]*\}/gm;

function getGrammarName(path: string): string {
  if (/\.(h|m|mm)$/.test(path)) return "objc";
  return path.endsWith(".swift") ? "swift" : "ruby";
}

function findInnermostError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

async function checkFile(path: string) {
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${getGrammarName(path)}.wasm`;
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  // Line breaks stay, so that line numbers match the file.
  const source = readFileSync(path, "utf8").replace(UNPARSABLE_CODE, (code) =>
    code.replace(/./g, ""),
  );
  const root = parser.parse(source)?.rootNode;
  assert(root, `${path}: the parser returned no tree`);
  if (root.hasError) {
    console.error(
      `${path}:${findInnermostError(root).startPosition.row + 1}: syntax error`,
    );
    process.exitCode = 1;
  }
}

async function checkFiles(paths: string[]) {
  await Parser.init();
  for (const path of paths) await checkFile(path);
  console.log(`Parsed ${paths.length} files`);
}

void checkFiles(process.argv.slice(2));
