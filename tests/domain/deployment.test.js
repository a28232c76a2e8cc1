import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import * as deployedFunctions from "../../functions/src/index.js";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const CALL_PATTERN = /callOperation\(\s*\w+,\s*"(?<area>\w+)",\s*"(?<operation>\w+)"/g;
const DEFINITION_PATTERN = /defineCommand\("(?<operation>\w+)"\)/g;

/** Returns the absolute paths of the files whose path under `directory` matches `pattern`. */
function listFiles(directory, pattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(ROOT_DIRECTORY, directory, relativePath));
}

function getArea(filePath) {
  return path.basename(path.dirname(filePath));
}

/** Returns `{ area, operation }` for each export of each area's operations.js. */
function listServerOperations() {
  return listFiles("functions/src", /^\w+\/operations\.js$/).flatMap((filePath) =>
    Object.keys(jest.requireActual(filePath)).map((operation) => ({
      area: getArea(filePath),
      operation,
    })),
  );
}

/** Returns `{ command, area, operation }` for each operation that an export of `filePath` calls. */
function listCalls(filePath) {
  const declarations = readFileSync(filePath, "utf8").split(
    /^export (?:async )?(?:function|const) /m,
  );
  return declarations.slice(1).flatMap((declaration) => {
    const [command] = declaration.match(/^\w+/);
    const matches = [
      ...declaration.matchAll(CALL_PATTERN),
      ...declaration.matchAll(DEFINITION_PATTERN),
    ];
    return matches.map(({ groups }) => ({ command, area: getArea(filePath), ...groups }));
  });
}

function listQualifiedNames(entries) {
  return entries.map(({ area, operation }) => `${area}.${operation}`).sort();
}

const serverOperations = listServerOperations();
const calls = listFiles("data", /\.js$/).flatMap(listCalls);

test("data/ has exactly one command for each operation of each callable", () => {
  expect(listQualifiedNames(calls)).toEqual(listQualifiedNames(serverOperations));
});

test("each command has the name of its operation", () => {
  expect(calls.filter(({ command, operation }) => command !== operation)).toEqual([]);
});

test("no two areas define the same operation name", () => {
  const names = serverOperations.map(({ operation }) => operation);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test.each([...new Set(serverOperations.map(({ area }) => area))])(
  "%s deploys a callable under its own name",
  (area) => {
    expect(deployedFunctions[area].__endpoint).toHaveProperty("callableTrigger");
  },
);

// Both limits keep a deployment within the Cloud Run quotas of a new project.
test("at most 30 functions are deployed", () => {
  expect(Object.keys(deployedFunctions).length).toBeLessThanOrEqual(30);
});

test.each(Object.keys(deployedFunctions))("%s has a maxInstances of at most 10", (name) => {
  expect(deployedFunctions[name].__endpoint.maxInstances).toBeLessThanOrEqual(10);
});
