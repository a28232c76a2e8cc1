import { readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { resolveFromRoot } from "./paths.js";

/** Imports each `.js` file directly in `directory`, and returns `{ name, exports }` for each. */
export async function importDirectory(directory) {
  const fileNames = (await readdir(resolveFromRoot(directory))).filter((name) =>
    name.endsWith(".js"),
  );
  return Promise.all(
    fileNames.sort().map(async (fileName) => ({
      name: path.basename(fileName, ".js"),
      exports: await import(pathToFileURL(resolveFromRoot(directory, fileName))),
    })),
  );
}
