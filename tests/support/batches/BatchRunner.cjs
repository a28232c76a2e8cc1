const { mkdtempSync, rmSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { formatResultsErrors } = require("jest-message-util");
const TestRunner = require("jest-runner").default;
const { createBatches } = require("./createBatches.cjs");

const LOADER_PATH = require.resolve("./loadTestFiles.js");

function getRelativePath(test) {
  return path.relative(test.context.config.rootDir, test.path);
}

/**
 * Writes the test file that loads `batch`, and returns it as a Jest test. The paths cannot go in
 * the configuration's `globals`, because the configuration is part of the transform cache's key.
 */
function writeBatchFile(directory, { tests, environmentOptions }, batchIndex) {
  const batchPath = path.join(directory, `batch${batchIndex}.cjs`);
  writeFileSync(
    batchPath,
    `/** @jest-environment-options ${JSON.stringify({ ...environmentOptions, batchIndex })} */
    require(${JSON.stringify(LOADER_PATH)}).loadTestFiles(${JSON.stringify(tests.map(getRelativePath))});`,
  );
  return { path: batchPath, context: tests[0].context, tests };
}

/** Returns the part of `batchResult` that belongs to the test file `test`. */
function extractFileResult(batchResult, test, globalConfig) {
  const testResults = batchResult.testResults
    .filter(({ ancestorTitles }) => ancestorTitles[0] === getRelativePath(test))
    .map((result) => ({ ...result, ancestorTitles: result.ancestorTitles.slice(1) }));
  const countResults = (status) => testResults.filter((result) => result.status === status).length;
  const runtime = testResults.reduce((totalMs, { duration }) => totalMs + duration, 0);
  const { start } = batchResult.perfStats;
  return {
    ...batchResult,
    testFilePath: test.path,
    testResults,
    failureMessage: formatResultsErrors(testResults, test.context.config, globalConfig, test.path),
    numFailingTests: countResults("failed"),
    numPassingTests: countResults("passed"),
    numPendingTests: countResults("pending"),
    numTodoTests: countResults("todo"),
    perfStats: { start, end: start + runtime, runtime },
  };
}

/**
 * Runs several test files in one sandbox, and reports each as usual. Jest's own runner evaluates
 * and optimizes every module again for each file, which takes about 3 seconds for a screen test.
 */
module.exports = class BatchRunner {
  constructor(globalConfig, context) {
    this.globalConfig = globalConfig;
    this.runner = new TestRunner(globalConfig, context);
  }

  async runTests(tests, watcher, onStart, onResult, onFailure, options) {
    const reportStart = (batch) => Promise.all(batch.tests.map((test) => onStart(test)));
    const reportError = (batch, error) =>
      Promise.all(batch.tests.map((test) => onFailure(test, error)));
    const reportResult = async (batch, { console: consoleOutput, ...batchResult }) => {
      if (batchResult.testExecError) return reportError(batch, batchResult.testExecError);
      for (const [index, test] of batch.tests.entries()) {
        const fileResult = extractFileResult(batchResult, test, this.globalConfig);
        await onResult(test, index === 0 ? { ...fileResult, console: consoleOutput } : fileResult);
      }
    };
    this.runner.on("test-file-start", ([batch]) => reportStart(batch));
    this.runner.on("test-file-failure", ([batch, error]) => reportError(batch, error));
    this.runner.on("test-file-success", ([batch, result]) => reportResult(batch, result));

    const directory = mkdtempSync(path.join(tests[0].context.config.cacheDirectory, "batches-"));
    const batches = createBatches(tests).map((batch, index) =>
      writeBatchFile(directory, batch, index),
    );
    try {
      await this.runner.runTests(batches, watcher, options);
    } finally {
      rmSync(directory, { recursive: true });
    }
  }
};
