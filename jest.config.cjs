// Neither UTC nor an Indonesian zone, so a result that depends on the device's zone fails.
process.env.TZ = "America/Los_Angeles";

// This build has no CommonJS form.
const MODULE_NAME_MAPPER = { "^libphonenumber-js/min/es6$": "libphonenumber-js/min" };
const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/dev/dist/", "<rootDir>/functions/dist/"],
  // Reading a global is slow in Jest's sandbox, so each module receives these as parameters.
  sandboxInjectedGlobals: ["Array", "Error", "JSON", "Map", "Math", "Object", "Set"],
};
const NODE_PROJECT = {
  ...SHARED_OPTIONS,
  moduleNameMapper: MODULE_NAME_MAPPER,
  transform: {
    "\\.svg$": "<rootDir>/tests/support/svgTransform.cjs",
    "\\.js$": [
      "babel-jest",
      {
        babelrc: false,
        configFile: false,
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          ["@babel/plugin-transform-modules-commonjs", { lazy: true }],
        ],
      },
    ],
  },
};
const EMULATOR_ENVIRONMENT = "<rootDir>/tests/support/EmulatorEnvironment.cjs";
const BUSINESS_DAY_SETUP = "<rootDir>/tests/support/waitForBusinessDay.cjs";
const EMULATOR_SETUP = [
  "<rootDir>/tests/support/disableKeepAlive.js",
  "<rootDir>/tests/support/setUpEmulatorTests.js",
];

function matchTests(...directories) {
  return directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`);
}

function createNativeProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // As in the bundle, the code is compiled for Hermes, and a package is evaluated at its first use.
  const babelOptions = {
    babelrc: false,
    configFile: false,
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
    presets: [["babel-preset-expo", { lazyImports: true }]],
  };
  return {
    ...preset,
    ...SHARED_OPTIONS,
    displayName: platform,
    testMatch,
    testEnvironment: "<rootDir>/tests/support/NativeEnvironment.cjs",
    moduleNameMapper: { ...preset.moduleNameMapper, ...MODULE_NAME_MAPPER },
    transform: { ...preset.transform, "\\.[jt]sx?$": ["babel-jest", babelOptions] },
    setupFiles: [
      ...preset.setupFiles,
      "<rootDir>/tests/support/restoreNodeGlobals.js",
      BUSINESS_DAY_SETUP,
    ],
    setupFilesAfterEnv: [...EMULATOR_SETUP, "<rootDir>/tests/support/setUpNativeTests.js"],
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
      testEnvironment: EMULATOR_ENVIRONMENT,
      setupFiles: [BUSINESS_DAY_SETUP],
      setupFilesAfterEnv: ["<rootDir>/tests/support/runOperationsInProcess.js", ...EMULATOR_SETUP],
      globals: { IS_TRIGGERLESS: true },
    },
    {
      ...NODE_PROJECT,
      displayName: "functions",
      testMatch: matchTests("functions"),
      testEnvironment: EMULATOR_ENVIRONMENT,
      setupFiles: [BUSINESS_DAY_SETUP],
      setupFilesAfterEnv: EMULATOR_SETUP,
    },
    createNativeProject("android", matchTests("screens", "acceptance")),
    createNativeProject("ios", matchTests("acceptance/cashier")),
  ],
};
