import { version } from "../../package.json";
import { findCaptures, readText } from "./projectFiles";

test.each([
  ["android/app/build.gradle", /versionName = "(.*)"/g],
  ["ios/Tactwell.xcodeproj/project.pbxproj", /MARKETING_VERSION = (.*);/g],
  ["modules/click-engine/package.json", /"version": "(.*)"/g],
])("%s has the version of package.json", (path, pattern) => {
  expect(new Set(findCaptures(readText(path), pattern))).toEqual(
    new Set([version]),
  );
});
