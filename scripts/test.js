// Usage: npm test [-- <pattern and Jest options>] [--write-indexes]
import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { execa } from "execa";
import { EMULATOR_PROJECT_ID, TRIGGERLESS_PROJECT_IDS } from "../dev/emulatorConfig.js";
import { WORKER_COUNT } from "../tests/support/workerCount.cjs";
import { runWithEmulators } from "./support/emulators.js";
import { addIndexes, findMissingIndexes } from "./support/indexCheck.js";
import { resolveFromRoot, ROOT_DIRECTORY } from "./support/paths.js";

const WRITE_INDEXES_FLAG = "--write-indexes";
const JEST_PATH = fileURLToPath(import.meta.resolve("jest/bin/jest"));
const NODE_FLAGS = [
  // For tests/support/batches/loadTestFiles.js.
  "--expose-gc",
  // These spend memory to save time in garbage collection.
  "--min-semi-space-size=64",
  "--max-semi-space-size=64",
  "--single-threaded-gc",
  "--no-flush-bytecode",
];
const jestArgs = process.argv.slice(2).filter((arg) => arg !== WRITE_INDEXES_FLAG);
const isFullRun = jestArgs.length === 0;
const writesIndexes = process.argv.includes(WRITE_INDEXES_FLAG);

function spawnJest(args, options) {
  return execa(process.execPath, [...NODE_FLAGS, JEST_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    ...options,
  });
}

async function listTestDirectories() {
  if (isFullRun) return readdir(resolveFromRoot("tests"));
  const { stdout } = await spawnJest([...jestArgs, "--listTests", "--no-json"]);
  return [...stdout.matchAll(/[\\/]tests[\\/](\w+)[\\/]/g)].map((match) => match[1]);
}

async function runJest() {
  const { failed } = await spawnJest(jestArgs, { stdio: "inherit", reject: false });
  if (failed) process.exitCode = 1;
}

async function checkIndexes() {
  const missingIndexes = await findMissingIndexes([
    EMULATOR_PROJECT_ID,
    ...TRIGGERLESS_PROJECT_IDS,
  ]);
  if (missingIndexes.size === 0) return;
  if (writesIndexes) {
    await addIndexes([...missingIndexes.values()]);
    console.log(`Added ${missingIndexes.size} indexes to firestore.indexes.json.`);
  } else {
    console.error(
      `firestore.indexes.json lacks these indexes. Add them with "npm test -- ${WRITE_INDEXES_FLAG}".`,
    );
    console.error([...missingIndexes.keys()].join("\n"));
    process.exitCode = 1;
  }
}

const directories = await listTestDirectories();
if (directories.every((directory) => directory === "domain")) {
  await runJest();
} else {
  const withFunctions = directories.some(
    (directory) => !["domain", "rules", "data"].includes(directory),
  );
  // A test can block one call at a fake server, so one call for each worker could deadlock.
  const maxConcurrentCalls = WORKER_COUNT + 1;
  await runWithEmulators({ withFunctions, maxConcurrentCalls }, async () => {
    await runJest();
    if (isFullRun || writesIndexes) await checkIndexes();
  });
}
