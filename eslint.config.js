const js = require("@eslint/js");
const { defineConfig, globalIgnores } = require("eslint/config");
const reactHooks = require("eslint-plugin-react-hooks");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const typescript = require("typescript-eslint");

/** The directories of `src/`. Each imports only from those after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "ui",
  "atoms",
  "core",
  "models",
];

/** Only the metronome feature imports other features. */
const LEAF_FEATURES = [
  "tempo",
  "meter",
  "trainer",
  "polyrhythm",
  "drift",
  "presets",
  "settings",
];

const PLATFORM_DIRECTORIES = ["modules", "dev", "test", "scripts"];

function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const names = [...PLATFORM_DIRECTORIES, ...forbiddenDirectories].join("|");
  const patterns = [
    {
      regex: `^click-engine|^(\\.\\./)+(${names})/`,
      message: `src/${directory} must not depend on it. See docs/architecture.md.`,
    },
    ...extraPatterns,
  ];
  return {
    files: [`src/${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

function getLayersAbove(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer));
}

const NO_REACT = {
  regex: "^@?(react|jotai)",
  message: "src/core and src/models are plain TypeScript.",
};

module.exports = defineConfig(
  globalIgnores(["**/build/", "test-results/", "ios/Pods/", "vendor/"]),
  js.configs.recommended,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      eqeqeq: "error",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
    },
  },
  {
    files: ["*.config.js"],
    languageOptions: { sourceType: "commonjs", globals: globals.node },
  },
  {
    files: ["index.js"],
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: ["test/**"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ["tsconfig.json", "tsconfig.tools.json"] },
    },
    rules: { "@typescript-eslint/no-non-null-assertion": "error" },
  },
  {
    files: ["test/**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended],
  },
  LAYERS.map((layer) =>
    restrictImports(
      layer,
      getLayersAbove(layer),
      layer === "core" || layer === "models" ? [NO_REACT] : [],
    ),
  ),
  LEAF_FEATURES.map((feature) =>
    restrictImports(`features/${feature}`, [
      ...getLayersAbove("features"),
      "features",
      "metronome",
      ...LEAF_FEATURES,
    ]),
  ),
);
