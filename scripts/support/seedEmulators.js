export async function seedEmulators(emulators) {
  const startedAtMs = Date.now();
  // The Admin SDK reads the emulators' addresses when it loads, so this import comes after them.
  const { seedDemoData } = await import("../../dev/demoData/index.js");
  await emulators.runWithoutTriggers(seedDemoData);
  console.error(`Seeded the demo data in ${((Date.now() - startedAtMs) / 1000).toFixed(1)} s.`);
}
