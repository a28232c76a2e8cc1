import { readdirSync, readFileSync } from "node:fs";

const NAME_PATTERN = /(?:illustration=|<Illustration(?:Tile)?\s+name=)"(\w+)"/g;

function listUsedNames(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .flatMap((path) => [...readFileSync(`${directory}/${path}`, "utf8").matchAll(NAME_PATTERN)])
    .map(([, name]) => name);
}

test("every illustration that a screen or component names is registered", () => {
  const registry = readFileSync("assets/illustrations/index.js", "utf8");
  const names = ["screens", "components"].flatMap(listUsedNames);

  expect(names).toContain("basket");
  expect(names.filter((name) => !registry.includes(`"./${name}.svg"`))).toEqual([]);
});
