const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "standard-navigation",
  "uuid",
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      roots: ["<rootDir>/test"],
      testMatch: ["**/*.test.ts"],
      // Global lookups are slow inside the sandbox.
      sandboxInjectedGlobals: ["Math"],
      transform: { "\\.(m?js|ts)$": "babel-jest" },
      transformIgnorePatterns: ["node_modules/(?!d3-random)"],
      testPathIgnorePatterns: ["<rootDir>/test/app/"],
      setupFilesAfterEnv: ["<rootDir>/test/support/seedPropertyTests.ts"],
    },
    {
      displayName: "screens",
      preset: "@react-native/jest-preset",
      testMatch: ["<rootDir>/test/{app,features}/*.test.{ts,tsx}"],
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: [
        "<rootDir>/test/support/seedPropertyTests.ts",
        "<rootDir>/test/support/setUpScreenTests.ts",
      ],
      moduleNameMapper: {
        "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      },
      transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      ],
    },
  ],
};
