import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { catalogs as englishCatalogs } from "../../locales/en/index.js";
import { catalogs as indonesianCatalogs } from "../../locales/id/index.js";

const SOURCE_DIRECTORIES = [
  "components",
  "data",
  "device",
  "domain",
  "functions/src",
  "hooks",
  "navigation",
  "screens",
  "utils",
];

function listKeys(catalog, prefix = "") {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === "string"
      ? prefix + key.replace(/_(one|other)$/, "")
      : listKeys(value, `${prefix}${key}.`),
  );
}

function findInSources(pattern) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith(".js"))
      .flatMap((fileName) => [
        ...readFileSync(path.join(directory, fileName), "utf8").matchAll(pattern),
      ])
      .map((match) => match[1]),
  );
}

function listMissing(keys, definedKeys) {
  return [...new Set(keys)].filter((key) => !definedKeys.includes(key));
}

const indonesianKeys = indonesianCatalogs.flatMap((catalog) => listKeys(catalog));
const englishKeys = englishCatalogs.flatMap((catalog) => listKeys(catalog));

test("English has every Indonesian key", () => {
  expect(listMissing(indonesianKeys, englishKeys)).toEqual([]);
});

test("Indonesian has every English key", () => {
  expect(listMissing(englishKeys, indonesianKeys)).toEqual([]);
});

test("no two catalogs define the same top-level key or error code", () => {
  const names = indonesianCatalogs.flatMap(({ errors = {}, ...sections }) =>
    Object.keys({ ...errors, ...sections }),
  );

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test("every literal key in the source is defined", () => {
  expect(listMissing(findInSources(/\bt\(\s*"([^"]+)"/g), indonesianKeys)).toEqual([]);
});

test("every DomainError code has a message", () => {
  const errorKeys = findInSources(/new DomainError\(\s*"([^"]+)"/g).map((code) => `errors.${code}`);

  expect(listMissing(errorKeys, indonesianKeys)).toEqual([]);
});
