// Runs Jest with BatchRunner on generated test files.
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

const PASSING_SOURCE = `test("passes", () => expect(1).toBe(1));`;
const MARKING_SOURCE = `test("marks the sandbox", () => { globalThis.isMarked = true; });`;

/** Returns `{ exitCode, files }`, where `files` has Jest's result for each of `sources`. */
function runTestFiles(...sources) {
  const rootDir = mkdtempSync(path.join(os.tmpdir(), "lipat-batches-"));
  sources.forEach((source, index) => writeFileSync(path.join(rootDir, `${index}.test.js`), source));
  const config = {
    rootDir,
    cacheDirectory: path.join(rootDir, "cache"),
    displayName: "unlistedProject",
    runner: require.resolve("../support/batches/BatchRunner.cjs"),
    testSequencer: require.resolve("../support/ProjectSequencer.cjs"),
    transform: { "\\.js$": require.resolve("@swc/jest") },
  };
  const { status, stdout } = spawnSync(
    process.execPath,
    [require.resolve("jest/bin/jest"), "--runInBand", "--json", "--config", JSON.stringify(config)],
    { env: { ...process.env, FIRESTORE_EMULATOR_HOST: "" } },
  );
  rmSync(rootDir, { recursive: true });
  return { exitCode: status, files: JSON.parse(stdout).testResults };
}

test("a failed test fails its own file and the run", () => {
  const result = runTestFiles(PASSING_SOURCE, `test("fails", () => expect(1).toBe(2));`);

  expect(result).toMatchObject({
    exitCode: 1,
    files: [
      { status: "passed", assertionResults: [{ fullName: "passes" }] },
      { status: "failed", assertionResults: [{ fullName: "fails" }] },
    ],
  });
});

test.each([
  ["while a file loads", `throw new Error("broken fixture");`],
  ["in afterAll", `${PASSING_SOURCE} afterAll(() => { throw new Error("broken fixture"); });`],
])("an error %s fails the run", (_, source) => {
  const { exitCode, files } = runTestFiles(PASSING_SOURCE, source);

  expect([exitCode, files[1].message]).toEqual([1, expect.stringContaining("broken fixture")]);
});

test("a spy ends with its file", () => {
  const { exitCode } = runTestFiles(
    `test("spies", () => { jest.spyOn(Date, "now").mockReturnValue(0); });`,
    `test("reads the clock", () => expect(Date.now()).not.toBe(0));`,
  );

  expect(exitCode).toBe(0);
});

test("the files of a batch share a sandbox", () => {
  const { exitCode } = runTestFiles(
    MARKING_SOURCE,
    `test("shares", () => expect(globalThis.isMarked).toBe(true));`,
  );

  expect(exitCode).toBe(0);
});

test("a file that mocks a module has its own sandbox", () => {
  const { exitCode } = runTestFiles(
    MARKING_SOURCE,
    `jest.mock("node:os"); test("is alone", () => expect(globalThis.isMarked).toBeUndefined());`,
  );

  expect(exitCode).toBe(0);
});
