const { readFileSync } = require("node:fs");
const docblock = require("jest-docblock");

// A larger batch loads its modules for more tests, but fills its emulator project, which slows queries.
const DEFAULT_MAX_FILE_COUNT = 16;
const MAX_FILE_COUNTS = { android: 24, ios: 24 };
const MODULE_MOCK_PATTERN = /\bjest\.(mock|unmock|doMock|resetModules)\(/;

/** Returns groups of test files that can share a sandbox, in the order of their first files. */
function groupTests(tests) {
  const groupsByKey = {};
  for (const test of tests) {
    const source = readFileSync(test.path, "utf8");
    const projectName = test.context.config.displayName.name;
    const optionsText = docblock.parse(docblock.extract(source))["jest-environment-options"];
    // A module mock applies to the whole sandbox.
    const isIsolated = MODULE_MOCK_PATTERN.test(source);
    const key = `${projectName} ${isIsolated ? test.path : optionsText}`;
    groupsByKey[key] ??= {
      projectName,
      tests: [],
      environmentOptions: JSON.parse(optionsText ?? "{}"),
    };
    groupsByKey[key].tests.push(test);
  }
  return Object.values(groupsByKey);
}

/** A round-robin split spreads the slow files of one area over several batches. */
function splitGroup({ projectName, tests, environmentOptions }) {
  const maxFileCount = MAX_FILE_COUNTS[projectName] ?? DEFAULT_MAX_FILE_COUNT;
  const batchCount = Math.ceil(tests.length / maxFileCount);
  return Array.from({ length: batchCount }, (_, batchIndex) => ({
    tests: tests.filter((test, index) => index % batchCount === batchIndex),
    environmentOptions,
  }));
}

/** Returns `{ tests, environmentOptions }` for each batch. Jest calls a test file a test. */
exports.createBatches = function createBatches(tests) {
  return groupTests(tests).flatMap(splitGroup);
};
