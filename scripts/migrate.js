// Uses the Application Default Credentials, or the emulator at FIRESTORE_EMULATOR_HOST.
import { CURRENT_FORMAT } from "../domain/migration/storedFormat.js";
import { migrateProject } from "./migration/migrateProject.js";
import { MIGRATION_STEPS } from "./migration/steps.js";

const projectId = process.env.GCLOUD_PROJECT;
if (!projectId || process.argv.length > 2) {
  console.error("Usage: GCLOUD_PROJECT=<projectId> npm run migrate");
  process.exit(2);
}

console.log(`Migrating project ${projectId} to format ${CURRENT_FORMAT}.`);
const { migratedCount, skippedCount, errors } = await migrateProject(MIGRATION_STEPS, console.log);
errors.forEach((error) => console.error(error));
console.log(
  `Businesses: ${migratedCount} migrated, ${skippedCount} up to date, ${errors.length} failed.`,
);
if (errors.length > 0) {
  console.error('Run "npm run migrate" again to resume.');
  process.exitCode = 1;
}
