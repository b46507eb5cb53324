import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";

export const ANDROID_HOST = "modules/click-engine/android/src/main";
export const KOTLIN_SOURCES = `${ANDROID_HOST}/java/app/tactwell/clickengine`;
export const IOS_HOST = "modules/click-engine/ios";

export function readText(path: string) {
  return readFileSync(path, "utf8");
}

export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

/** Throws if the file is malformed. */
export function parseXml(path: string) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    readText(path),
    "text/xml",
  );
}
