// Usage: npm run screenshots [-- <pattern>]. The pattern matches "<area>/<scenario name>".
import { captureScreenshots } from "./screenshots/captureScreenshots.js";
import { runWithEmulators } from "./support/emulators.js";

const pattern = new RegExp(process.argv[2] ?? "", "i");

await runWithEmulators({ withTriggers: false }, (emulators) =>
  captureScreenshots(emulators, pattern),
);
