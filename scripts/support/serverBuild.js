import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { resolveFromRoot } from "./paths.js";

async function concatenateRules(directory) {
  const fileNames = (await readdir(resolveFromRoot(directory))).filter((name) =>
    name.endsWith(".rules"),
  );
  const fragments = fileNames.sort().map(async (fileName) => {
    const source = await readFile(resolveFromRoot(directory, fileName), "utf8");
    return `// ${directory}/${fileName}\n${source}`;
  });
  return (await Promise.all(fragments)).join("\n");
}

export function buildFunctions(outputDirectory, entryPath) {
  return build({
    entryPoints: [resolveFromRoot(entryPath)],
    outfile: path.join(outputDirectory, "functions/dist/index.js"),
    bundle: true,
    platform: "node",
    format: "esm",
    packages: "external",
    loader: { ".svg": "text" },
    sourcemap: true,
  });
}

/** Writes firestore.rules and functions/dist/ into `outputDirectory`. */
export async function buildServer(outputDirectory, entryPath = "functions/src/index.js") {
  const rules = `rules_version = '2';
// Generated from rules/ by "npm run build:server".
service cloud.firestore {
match /databases/{database}/documents {
${await concatenateRules("rules")}
match /businesses/{businessId} {
${await concatenateRules("rules/business")}
}
}
}
`;
  await writeFile(path.join(outputDirectory, "firestore.rules"), rules);
  await buildFunctions(outputDirectory, entryPath);
}
