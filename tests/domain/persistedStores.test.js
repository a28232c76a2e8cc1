import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function listStorePaths() {
  return ["hooks", "screens", "utils"]
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => filePath.endsWith(".js"))
    .filter((filePath) => readFileSync(filePath, "utf8").includes('"zustand/middleware"'));
}

test("every persisted store is imported at launch", () => {
  const imports = readFileSync("hooks/persistedStores.js", "utf8").matchAll(/^import "(.+)";/gm);
  const importedPaths = [...imports].map(([, specifier]) => path.join("hooks", specifier));

  expect(importedPaths.sort()).toEqual(listStorePaths().sort());
});
