import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import { relative } from "node:path";

const OUTPUT_DIRECTORY = "build/release-bundles";

export const PLATFORMS = ["android", "ios"];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Runs Metro as a release build does. `sourcePaths` are relative to the repository root. */
export function bundleRelease(platform: string) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync("npx", [
    "react-native",
    "bundle",
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--platform=${platform}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  ) as IndexSourceMap;
  const sourcePaths = sourceMap.sections
    .flatMap(({ map }) => map.sources)
    .map((path) => relative(".", path));
  return { bundlePath, sourcePaths };
}
