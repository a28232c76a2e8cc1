// Usage: npm test [-- <pattern and Jest options>] [--write-indexes]
import { readdir } from "node:fs/promises";
import { execa } from "execa";
import { EMULATOR_PROJECT_ID, TRIGGERLESS_PROJECT_IDS } from "../dev/emulatorConfig.js";
import { runWithEmulators } from "./support/emulators.js";
import { addIndexes, findMissingIndexes } from "./support/indexCheck.js";
import { resolveFromRoot, ROOT_DIRECTORY } from "./support/paths.js";

const WRITE_INDEXES_FLAG = "--write-indexes";
// Without a limit, garbage alone reaches `workerIdleMemoryLimit` and restarts a Jest worker.
const HEAP_LIMIT_FLAG = "--max-old-space-size=1024";
const jestArgs = process.argv.slice(2).filter((arg) => arg !== WRITE_INDEXES_FLAG);
const isFullRun = jestArgs.length === 0;
const writesIndexes = process.argv.includes(WRITE_INDEXES_FLAG);
const runLocal = execa({ preferLocal: true, cwd: ROOT_DIRECTORY });

async function listTestDirectories() {
  if (isFullRun) return readdir(resolveFromRoot("tests"));
  const { stdout } = await runLocal("jest", [...jestArgs, "--listTests", "--no-json"]);
  return [...stdout.matchAll(/[\\/]tests[\\/](\w+)[\\/]/g)].map((match) => match[1]);
}

async function runJest() {
  const env = { NODE_OPTIONS: `${HEAP_LIMIT_FLAG} ${process.env.NODE_OPTIONS ?? ""}` };
  const { failed } = await runLocal("jest", jestArgs, { env, stdio: "inherit", reject: false });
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
  await runWithEmulators({ withFunctions }, async () => {
    await runJest();
    if (isFullRun || writesIndexes) await checkIndexes();
  });
}
