import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { launchChromium } from "../support/chromium.js";
import { runExpo } from "../support/expo.js";
import { importDirectory } from "../support/importDirectory.js";
import { resolveFromRoot } from "../support/paths.js";
import { seedEmulators } from "../support/seedEmulators.js";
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

/** Exports the preview, seeds `emulators`, and runs the scenarios that match `pattern`. */
export async function captureScreenshots(emulators, pattern) {
  await runExpo(["export", "--platform", "web", "--no-minify"], {
    cwd: resolveFromRoot("dev"),
    stdio: "pipe",
  });
  await seedEmulators(emulators);
  const server = createServer(sirv(resolveFromRoot("dev/dist"), { single: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  const browser = await launchChromium();
  try {
    const environment = { browser, emulators, url: `http://127.0.0.1:${server.address().port}` };
    for (const scenario of await listScenarios(pattern)) await runScenario(scenario, environment);
  } finally {
    await browser.close();
    server.close();
  }
}
