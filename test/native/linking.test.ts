import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";

import {
  ANDROID_HOST,
  findCaptures,
  IOS_HOST,
  KOTLIN_SOURCES,
  listFiles,
  readText,
} from "./projectFiles";

const CODEGEN_DIRECTORY = "build/codegen";

function runNode(script: string, ...scriptArguments: string[]) {
  return execFileSync(process.execPath, [script, ...scriptArguments], {
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readGeneratedFile(pattern: RegExp) {
  return readText(listFiles(CODEGEN_DIRECTORY, pattern)[0]);
}

function removeWhitespace(text: string) {
  return text.replace(/\s/g, "");
}

function convertToKotlinType(javaType: string) {
  return javaType[0].toUpperCase() + javaType.slice(1);
}

function convertToKotlinSignature(javaSignature: string) {
  const [, returnType, name, parameters] = /(\w+) (\w+)\((.*)\)/.exec(
    javaSignature,
  )!;
  const kotlinParameters = parameters.replace(
    /(\w+) (\w+)/g,
    (_, type, parameter) => `${parameter}: ${convertToKotlinType(type)}`,
  );
  const suffix =
    returnType === "void" ? "" : `: ${convertToKotlinType(returnType)}`;
  return `${name}(${kotlinParameters})${suffix}`;
}

test("autolinking finds the module on both platforms", () => {
  const config = JSON.parse(
    runNode("node_modules/react-native/cli.js", "config"),
  );
  expect(config.dependencies["click-engine"].platforms).toMatchObject({
    android: {
      libraryName: "ClickEngineSpec",
      packageImportPath: "import app.tactwell.clickengine.ClickEnginePackage;",
    },
    ios: { podspecPath: expect.stringMatching(/ClickEngine\.podspec$/) },
  });
});

describe("codegen", () => {
  const methodCount = findCaptures(
    readText("modules/click-engine/src/NativeClickEngine.ts"),
    /^ {2}(\w+)\(/gm,
  ).length;
  const iosModule = readText(`${IOS_HOST}/TWClickEngineModule.mm`);

  beforeAll(() => {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
    runNode(
      "node_modules/react-native/scripts/generate-codegen-artifacts.js",
      "--path=.",
      "--targetPlatform=all",
      `--outputPath=${CODEGEN_DIRECTORY}`,
    );
  });

  test("the Android host implements every generated method", () => {
    const spec = readGeneratedFile(/NativeClickEngineSpec\.java$/);
    const expected = findCaptures(spec, /public abstract (.*\));/g).map(
      convertToKotlinSignature,
    );
    const implemented = findCaptures(
      readText(`${KOTLIN_SOURCES}/ClickEngineModule.kt`),
      /override fun (\w+\(.*?\)(: \w+)?)/g,
    );
    expect(expected).toHaveLength(methodCount);
    expect(implemented).toEqual(expect.arrayContaining(expected));
  });

  test("the iOS host implements every generated method", () => {
    const header = readGeneratedFile(/ReactCodegen.*ClickEngineSpec\.h$/);
    const [protocol] = findCaptures(header, /@protocol(.*?)@end/gs);
    const expected = findCaptures(protocol, /^- ([^;]*);/gm).map(
      removeWhitespace,
    );
    const implemented = findCaptures(iosModule, /^- ([^{;]*)\{/gm).map(
      removeWhitespace,
    );
    expect(expected).toHaveLength(methodCount);
    expect(implemented).toEqual(expect.arrayContaining(expected));
  });

  test("iOS looks the module up by the class that implements it", () => {
    const [className] = findCaptures(iosModule, /@implementation (\w+)/g);
    expect(readGeneratedFile(/RCTModuleProviders\.mm$/)).toContain(
      `@"ClickEngine": @"${className}"`,
    );
  });
});

test.each(["Engine", "OboeOutput"])(
  "each external function of %s.kt has a JNI function",
  (className) => {
    const jniSource = listFiles(`${ANDROID_HOST}/cpp`, /\.cpp$/)
      .map(readText)
      .join("");
    const declared = findCaptures(
      readText(`${KOTLIN_SOURCES}/${className}.kt`),
      /external fun (\w+)/g,
    );
    const defined = findCaptures(
      jniSource,
      new RegExp(`Java_app_tactwell_clickengine_${className}_(\\w+)`, "g"),
    );
    expect(declared).not.toEqual([]);
    expect(defined.sort()).toEqual(declared.sort());
  },
);
