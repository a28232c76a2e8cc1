// Neither UTC nor an Indonesian zone, so a result that depends on the device's zone fails.
process.env.TZ = "America/Los_Angeles";

const { createNativeTransforms, NODE_TRANSFORMS } = require("./tests/support/transforms.cjs");
const { WORKER_COUNT } = require("./tests/support/workerCount.cjs");

// This build has no CommonJS form.
const MODULE_NAME_MAPPER = { "^libphonenumber-js/min/es6$": "libphonenumber-js/min" };
// Reading a global is slow in Jest's sandbox, so each module receives these as parameters.
const INJECTED_GLOBALS = ["Array", "Error", "JSON", "Map", "Math", "Object", "Set"];
const IGNORED_PATHS = ["<rootDir>/dist/", "<rootDir>/dev/dist/", "<rootDir>/functions/dist/"];
const BUSINESS_MONTH_SETUP = "<rootDir>/tests/support/waitForBusinessMonth.cjs";
const EMULATOR_SETUP = [
  "<rootDir>/tests/support/disableKeepAlive.js",
  "<rootDir>/tests/support/setUpEmulatorTests.js",
];
const RUNNER = "<rootDir>/tests/support/batches/BatchRunner.cjs";
const NODE_PROJECT = {
  runner: RUNNER,
  modulePathIgnorePatterns: IGNORED_PATHS,
  moduleNameMapper: MODULE_NAME_MAPPER,
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: NODE_TRANSFORMS,
};
const EMULATOR_PROJECT = {
  ...NODE_PROJECT,
  testEnvironment: "<rootDir>/tests/support/EmulatorEnvironment.cjs",
  setupFiles: [BUSINESS_MONTH_SETUP],
  setupFilesAfterEnv: EMULATOR_SETUP,
};

function matchTests(...directories) {
  return directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`);
}

function createNativeProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    runner: RUNNER,
    testMatch,
    testEnvironment: "<rootDir>/tests/support/NativeEnvironment.cjs",
    modulePathIgnorePatterns: IGNORED_PATHS,
    moduleNameMapper: { ...preset.moduleNameMapper, ...MODULE_NAME_MAPPER },
    globals: { __DEV__: true },
    sandboxInjectedGlobals: [...INJECTED_GLOBALS, "__DEV__"],
    transform: createNativeTransforms(preset.transform),
    setupFiles: [
      "<rootDir>/tests/support/speedUpRendering.js",
      ...preset.setupFiles,
      "<rootDir>/tests/support/restoreNodeGlobals.js",
      "<rootDir>/tests/support/nativeModuleMocks.js",
      BUSINESS_MONTH_SETUP,
    ],
    setupFilesAfterEnv: [...EMULATOR_SETUP, "<rootDir>/tests/support/setUpNativeTests.js"],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: WORKER_COUNT,
  testSequencer: "<rootDir>/tests/support/ProjectSequencer.cjs",
  projects: [
    { ...NODE_PROJECT, displayName: "domain", testMatch: matchTests("domain") },
    {
      ...EMULATOR_PROJECT,
      displayName: "firestore",
      testMatch: matchTests("rules", "data"),
      testEnvironmentOptions: { isTriggerless: true },
    },
    { ...EMULATOR_PROJECT, displayName: "functions", testMatch: matchTests("functions") },
    createNativeProject("android", matchTests("screens", "acceptance")),
    createNativeProject("ios", matchTests("acceptance/cashier")),
  ],
};
