import { ROOT_DIRECTORY } from "./support/paths.js";
import { buildServer } from "./support/serverBuild.js";

await buildServer(ROOT_DIRECTORY);
