const { mkdtempSync, rmSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { formatResultsErrors } = require("jest-message-util");
const TestRunner = require("jest-runner").default;
const { createBatches } = require("./createBatches.cjs");

const LOADER_PATH = require.resolve("./loadTestFiles.js");

/**
 * Writes the test file that loads `batch`, and returns it as a Jest test. The paths cannot go in
 * the configuration's `globals`, because the configuration is part of the transform cache's key.
 */
function writeBatchFile(directory, { tests, environmentOptions }, batchIndex) {
  const batchPath = path.join(directory, `batch${batchIndex}.cjs`);
  const optionsJson = JSON.stringify({ ...environmentOptions, batchIndex });
  const pathsJson = JSON.stringify(tests.map((test) => test.path));
  writeFileSync(
    batchPath,
    `/** @jest-environment-options ${optionsJson} */
    require(${JSON.stringify(LOADER_PATH)}).loadTestFiles(${pathsJson});`,
  );
  return { path: batchPath, context: tests[0].context, tests };
}

/** Returns the part of `batchResult` that belongs to `test`, the batch's file at `fileIndex`. */
function extractFileResult(batchResult, test, fileIndex, globalConfig) {
  const testResults = batchResult.testResults
    .filter(({ ancestorTitles }) => ancestorTitles[0] === String(fileIndex))
    .map((result) => ({
      ...result,
      ancestorTitles: result.ancestorTitles.slice(1),
      fullName: result.fullName.replace(`${fileIndex} `, ""),
    }));
  const countResults = (status) => testResults.filter((result) => result.status === status).length;
  const runtime = testResults.reduce((totalMs, { duration }) => totalMs + duration, 0);
  const { start } = batchResult.perfStats;
  return {
    ...batchResult,
    testFilePath: test.path,
    testResults,
    console: fileIndex === 0 ? batchResult.console : undefined,
    failureMessage: formatResultsErrors(testResults, test.context.config, globalConfig, test.path),
    numFailingTests: countResults("failed"),
    numPassingTests: countResults("passed"),
    numPendingTests: countResults("pending"),
    numTodoTests: countResults("todo"),
    skipped: countResults("pending") === testResults.length,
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
    const reportResult = async (batch, batchResult) => {
      if (batchResult.testExecError) return reportError(batch, batchResult.testExecError);
      for (const [index, test] of batch.tests.entries()) {
        await onResult(test, extractFileResult(batchResult, test, index, this.globalConfig));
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
