// Builds the server, and the production entry's Android and iOS bundles into dist/.
import { readFile } from "node:fs/promises";
import { DEMO_PASSWORD } from "../dev/demoLogins.js";
import { EMULATOR_PROJECT_ID } from "../dev/emulatorConfig.js";
import { runExpo } from "./support/expo.js";
import { resolveFromRoot, ROOT_DIRECTORY } from "./support/paths.js";
import { buildServer } from "./support/serverBuild.js";

const DEV_MARKERS = [
  "lipat.test",
  "127.0.0.1",
  DEMO_PASSWORD,
  EMULATOR_PROJECT_ID,
  "createFakeDevice",
  "createEmulatorFirebase",
];

await buildServer(ROOT_DIRECTORY);
// As in an Android release build, source maps take the debug information out of the bytecode.
await runExpo(["export", "--platform", "android", "--platform", "ios", "--source-maps"]);

const { fileMetadata } = JSON.parse(await readFile(resolveFromRoot("dist/metadata.json"), "utf8"));
for (const [platform, { bundle: bundlePath }] of Object.entries(fileMetadata)) {
  const bundle = await readFile(resolveFromRoot("dist", bundlePath));
  const foundMarkers = DEV_MARKERS.filter((marker) => bundle.includes(marker));
  if (foundMarkers.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${foundMarkers.join(", ")}`);
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, without development code`);
}
