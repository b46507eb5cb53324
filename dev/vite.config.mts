import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

/** The libraries' `.web.*` files come first. Our own code has none. */
const EXTENSIONS = [
  ".web.tsx",
  ".web.ts",
  ".web.js",
  ".tsx",
  ".ts",
  ".mjs",
  ".js",
  ".json",
];

/** Runs the Worklets Babel plugin, which Metro also runs on dependencies. */
function compileWorklets(): Plugin {
  return {
    name: "compile-worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /["']worklet["']|react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith(".ts")
              ? ["typescript"]
              : ["typescript", "jsx"],
          },
          plugins: [
            ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: "../assets",
  plugins: [compileWorklets()],
  define: {
    global: "globalThis",
    __DEV__: JSON.stringify(mode === "development"),
  },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [compileWorklets()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { host: "127.0.0.1" },
  build: {
    outDir: "../build/preview",
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      input: ["index.html", "inactive.html"].map(
        (name) => `${import.meta.dirname}/${name}`,
      ),
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
