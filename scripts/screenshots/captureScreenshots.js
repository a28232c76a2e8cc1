import { importDirectory } from "../support/importDirectory.js";
import { resolveFromRoot } from "../support/paths.js";
import { runWithPreview } from "../support/runWithPreview.js";
import { openPreview } from "./preview.js";

async function listScenarios(pattern) {
  const modules = await importDirectory("scripts/screenshots/scenarios");
  return modules
    .flatMap(({ name: area, exports }) =>
      exports.scenarios.map((scenario) => ({ ...scenario, area })),
    )
    .filter(({ area, name }) => pattern.test(`${area}/${name}`));
}

async function runScenario({ area, name, login, run }, environment) {
  const preview = await openPreview({ ...environment, area });
  try {
    if (login) await preview.signIn(login);
    await run(preview);
    console.log(`ok      ${area}/${name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAILED  ${area}/${name}: ${error.message}`);
    await preview.page.screenshot({
      path: resolveFromRoot("screenshots/failures", `${area}-${name}.png`),
    });
  } finally {
    await preview.close();
  }
}

/** Runs the scenarios that match `pattern`. */
export function captureScreenshots(emulators, pattern) {
  return runWithPreview(emulators, async (environment) => {
    for (const scenario of await listScenarios(pattern)) await runScenario(scenario, environment);
  });
}
