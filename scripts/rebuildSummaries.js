// Uses the Application Default Credentials, or the emulator at FIRESTORE_EMULATOR_HOST.
import { rebuildSummaries } from "../functions/src/reports/rebuildSummaries.js";

const USAGE = "Usage: GCLOUD_PROJECT=<projectId> node scripts/rebuildSummaries.js <businessId>";

const [businessId] = process.argv.slice(2);
if (!businessId || !process.env.GCLOUD_PROJECT) {
  console.error(USAGE);
  process.exit(2);
}

const summaryCount = await rebuildSummaries(businessId);
console.log(`Rebuilt ${summaryCount} summaries of business ${businessId}.`);
