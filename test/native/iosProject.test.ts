import { existsSync } from "node:fs";
import { basename, resolve } from "node:path";

import {
  PBXResourcesBuildPhase,
  PBXSourcesBuildPhase,
  XcodeProject,
} from "@bacons/xcode";
import plist from "plist";
import sharp from "sharp";

import {
  findCaptures,
  IOS_HOST,
  listFiles,
  parseXml,
  readText,
} from "./projectFiles";

const APP_DIRECTORY = "ios/Tactwell";
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const ICON_FONTS =
  "node_modules/@react-native-vector-icons/material-design-icons/fonts";

function readInfoPlist() {
  return plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
}

/** Returns the absolute paths of the files that the app target compiles or copies. */
function listTargetFiles() {
  const project = XcodeProject.open(
    resolve("ios/Tactwell.xcodeproj/project.pbxproj"),
  );
  return Array.from(project.values())
    .filter(
      (object) =>
        PBXSourcesBuildPhase.is(object) || PBXResourcesBuildPhase.is(object),
    )
    .flatMap((phase) => phase.props.files)
    .map((file) => resolve(file.props.fileRef.getRealPath()));
}

test.each(
  [APP_DIRECTORY, "ios/Tactwell.xcodeproj/xcshareddata"].flatMap((directory) =>
    listFiles(directory, /\.(plist|xcprivacy|xcscheme)$/),
  ),
)("%s parses", (path) => {
  expect(() => parseXml(path)).not.toThrow();
});

test.each(listFiles(ASSET_CATALOG, /\.json$/))("%s parses", (path) => {
  expect(JSON.parse(readText(path))).toHaveProperty("info.version", 1);
});

test("every file of the app target exists", () => {
  expect(listTargetFiles().filter((path) => !existsSync(path))).toEqual([]);
});

test("the app target has the Swift sources, the privacy manifest and the fonts", () => {
  const expected = [
    ...listFiles(APP_DIRECTORY, /\.(swift|xcprivacy)$/),
    ...listFiles("assets/fonts", /\.ttf$/),
  ];
  expect(listTargetFiles()).toEqual(
    expect.arrayContaining(expected.map((path) => resolve(path))),
  );
});

test("Info.plist registers every bundled font", () => {
  const fontPaths = ["assets/fonts", ICON_FONTS].flatMap((directory) =>
    listFiles(directory, /\.ttf$/),
  );
  expect(readInfoPlist().UIAppFonts.sort()).toEqual(
    fontPaths.map((path) => basename(path)).sort(),
  );
});

test("the app icon is what the App Store accepts", async () => {
  const metadata = await sharp(
    `${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  ).metadata();
  expect(metadata).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

// A misspelt selector compiles, and crashes when its notification arrives.
test("every @selector names a method of its own file", () => {
  const missingSelectors = listFiles(IOS_HOST, /\.mm?$/)
    .map(readText)
    .flatMap((source) => {
      const methods = findCaptures(source, /^- \(\w+\)(\w+:?)/gm);
      return findCaptures(source, /@selector\((.*?)\)/g).filter(
        (selector) => !methods.includes(selector),
      );
    });
  expect(missingSelectors).toEqual([]);
});
