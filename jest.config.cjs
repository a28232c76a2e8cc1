// Neither UTC nor an Indonesian zone, so a result that depends on the device's zone fails.
process.env.TZ = "America/Los_Angeles";

const NODE_PROJECT = {
  testEnvironment: "node",
  transform: {
    "\\.svg$": "<rootDir>/tests/support/svgTransform.cjs",
    "\\.js$": [
      "babel-jest",
      {
        configFile: false,
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/dev/dist/", "<rootDir>/functions/dist/"],
};
const EMULATOR_SETUP = [
  "<rootDir>/tests/support/disableKeepAlive.js",
  "<rootDir>/tests/support/setUpEmulatorTests.js",
];

function matchTests(...directories) {
  return directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`);
}

function createNativeProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch,
    testEnvironment: "<rootDir>/tests/support/NativeEnvironment.cjs",
    setupFiles: [...preset.setupFiles, "<rootDir>/tests/support/restoreNetworkGlobals.js"],
    setupFilesAfterEnv: [...EMULATOR_SETUP, "<rootDir>/tests/support/setUpNativeTests.js"],
    modulePathIgnorePatterns: NODE_PROJECT.modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests mostly wait for the emulators, so even two cores run two workers.
  maxWorkers: Math.max(2, require("node:os").availableParallelism() - 1),
  // Jest reports a worker that takes over 500 ms to exit, and releasing a larger heap can.
  workerIdleMemoryLimit: "700MB",
  projects: [
    { ...NODE_PROJECT, displayName: "domain", testMatch: matchTests("domain") },
    {
      ...NODE_PROJECT,
      displayName: "firestore",
      testMatch: matchTests("rules", "data"),
      setupFilesAfterEnv: ["<rootDir>/tests/support/runOperationsInProcess.js", ...EMULATOR_SETUP],
      globals: { IS_TRIGGERLESS: true },
    },
    {
      ...NODE_PROJECT,
      displayName: "functions",
      testMatch: matchTests("functions"),
      setupFilesAfterEnv: EMULATOR_SETUP,
    },
    createNativeProject("android", matchTests("screens", "acceptance")),
    createNativeProject("ios", matchTests("acceptance/cashier")),
  ],
};
