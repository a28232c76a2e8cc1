/** Seeds `emulators`, which must have started without triggers, and then enables those. */
export async function seedEmulators(emulators) {
  const startedAtMs = Date.now();
  // The Admin SDK reads the emulators' addresses when it loads, so this import comes after them.
  const { seedDemoData } = await import("../../dev/demoData/index.js");
  await seedDemoData();
  await emulators.enableTriggers();
  console.error(`Seeded the demo data in ${((Date.now() - startedAtMs) / 1000).toFixed(1)} s.`);
}
