import { basename, dirname, parse } from "node:path";

import {
  ANDROID_HOST,
  findCaptures,
  listFiles,
  parseXml,
  readText,
} from "./projectFiles";

const APP_SOURCES = "android/app/src";

function listPermissions(sourceSet: string) {
  const manifest = parseXml(`${sourceSet}/AndroidManifest.xml`);
  return Array.from(manifest.getElementsByTagName("uses-permission"))
    .filter((element) => element.getAttribute("tools:node") !== "remove")
    .map((element) => element.getAttribute("android:name"));
}

/** Returns names such as "string/app_name". */
function listResources(path: string) {
  const [type] = basename(dirname(path)).split("-");
  if (type !== "values") return [`${type}/${parse(path).name}`];
  return Array.from(
    parseXml(path).getElementsByTagName("*"),
    (element) => `${element.tagName}/${element.getAttribute("name")}`,
  );
}

test.each(
  [APP_SOURCES, ANDROID_HOST].flatMap((directory) =>
    listFiles(directory, /\.xml$/),
  ),
)("%s parses", (path) => {
  expect(() => parseXml(path)).not.toThrow();
});

test.each([`${APP_SOURCES}/main`, ANDROID_HOST])(
  "every resource that %s refers to exists",
  (sourceSet) => {
    const resources = listFiles(`${sourceSet}/res`, /\.(xml|png)$/).flatMap(
      listResources,
    );
    const references = listFiles(sourceSet, /\.(xml|kt)$/)
      .flatMap((path) =>
        findCaptures(readText(path), /(?:[">]@|\bR\.)(\w+[/.]\w+)/g),
      )
      .map((reference) => reference.replace(".", "/"))
      // AppCompat supplies these.
      .filter((reference) => !reference.includes("/abc_"));
    expect(references).not.toEqual([]);
    expect(resources).toEqual(expect.arrayContaining(references));
  },
);

test("a release build declares no network permission and none that prompts", () => {
  const sourceSets = [
    `${APP_SOURCES}/main`,
    `${APP_SOURCES}/release`,
    ANDROID_HOST,
  ];
  expect(sourceSets.flatMap(listPermissions)).toEqual([
    "android.permission.FOREGROUND_SERVICE",
    "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "android.permission.VIBRATE",
  ]);
});
