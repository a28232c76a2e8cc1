// Usage: node scripts/checkWebFaults.js
// Checks lost responses and stalls in Chromium, whose Firestore transport is the one that phones use.
import { runWithEmulators } from "./support/emulators.js";
import { runWithPreview } from "./support/runWithPreview.js";

await runWithEmulators({ withTriggers: false }, async (emulators) => {
  // The Admin SDK reads the emulators' addresses when it loads, so this import comes after them.
  const { checkWebFaults } = await import("./benchmark/webFaults.js");
  await runWithPreview(emulators, checkWebFaults);
});
