import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { launchChromium } from "./chromium.js";
import { runExpo } from "./expo.js";
import { resolveFromRoot } from "./paths.js";
import { seedEmulators } from "./seedEmulators.js";

/** Exports the browser preview, seeds `emulators`, and returns `run({ browser, emulators, url })`. */
export async function runWithPreview(emulators, run) {
  await runExpo(["export", "--platform", "web", "--no-minify"], {
    cwd: resolveFromRoot("dev"),
    stdio: "pipe",
  });
  await seedEmulators(emulators);
  const server = createServer(sirv(resolveFromRoot("dev/dist"), { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const browser = await launchChromium();
  try {
    return await run({ browser, emulators, url: `http://127.0.0.1:${server.address().port}` });
  } finally {
    await browser.close();
    server.close();
  }
}
