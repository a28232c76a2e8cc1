import { FieldValue } from "firebase-admin/firestore";
import {
  DEPLOYMENT_PATH,
  isOlderVersion,
  MINIMUM_APP_VERSION,
} from "../../domain/migration/appVersion.js";
import { getStoredFormat } from "../../domain/migration/storedFormat.js";
import { toRecord } from "../../domain/record.js";
import { rebuildSummaries } from "../../functions/src/reports/rebuildSummaries.js";
import { firestore, getBusinessReference } from "../../functions/src/shared/firebase.js";
import { migrateCollection, readPages } from "./migrateCollection.js";

function isBusinessCollection({ pattern }) {
  return pattern === "businesses" || pattern.startsWith("businesses/");
}

/** Never lowers the published version. */
function publishMinimumAppVersion() {
  const reference = firestore.doc(DEPLOYMENT_PATH);
  return firestore.runTransaction(async (transaction) => {
    const publishedVersion = (await transaction.get(reference)).get("minimumAppVersion");
    if (publishedVersion && !isOlderVersion(publishedVersion, MINIMUM_APP_VERSION)) return;
    transaction.set(reference, { minimumAppVersion: MINIMUM_APP_VERSION }, { merge: true });
  });
}

async function migrateSharedData(steps, logProgress) {
  const reference = firestore.doc(DEPLOYMENT_PATH);
  const storedFormat = (await reference.get()).get("sharedDataFormat") ?? 1;

  for (const { format, collections } of steps.filter((step) => step.format > storedFormat)) {
    logProgress(`Shared data: format ${format}`);
    for (const collection of collections) {
      if (!isBusinessCollection(collection)) await migrateCollection(collection, logProgress);
    }
    await reference.update({ sharedDataFormat: format });
  }
}

/** The `format` field is written last, so a business stays read-only until all of it is migrated. */
export async function migrateBusiness(business, steps, logProgress) {
  const reference = getBusinessReference(business.id);

  for (const step of steps.filter(({ format }) => format > getStoredFormat(business))) {
    for (const { pattern, transforms } of step.collections.filter(isBusinessCollection)) {
      const ownPattern = pattern.replace(/^businesses(\/\*)?/, reference.path);
      await migrateCollection({ pattern: ownPattern, transforms }, logProgress);
    }
    // The rebuild reads only the current format.
    if (step === steps.at(-1)) {
      logProgress(`  ${reference.path}/summaries: ${await rebuildSummaries(business.id)} rebuilt`);
    }
    await reference.update({ format: step.format, migratedAt: FieldValue.serverTimestamp() });
  }
}

/**
 * Applies the pending `steps` to the shared data and then to each business, and returns
 * `{ migratedCount, skippedCount, errors }`. One business's failure does not stop the others.
 */
export async function migrateProject(steps, logProgress) {
  await publishMinimumAppVersion();
  // First, because a migrated business can read and write the shared data at once.
  await migrateSharedData(steps, logProgress);

  const collection = firestore.collection("businesses");
  const { count } = (await collection.count().get()).data();
  const result = { migratedCount: 0, skippedCount: 0, errors: [] };
  let businessNumber = 0;

  for await (const snapshots of readPages(collection)) {
    for (const business of snapshots.map(toRecord)) {
      businessNumber += 1;
      if (getStoredFormat(business) >= steps.at(-1).format) {
        result.skippedCount += 1;
        continue;
      }
      logProgress(`Business ${businessNumber} of ${count}: ${business.id}`);
      try {
        await migrateBusiness(business, steps, logProgress);
        result.migratedCount += 1;
      } catch (cause) {
        result.errors.push(
          new Error(`the migration of businessId ${business.id} failed`, { cause }),
        );
      }
    }
  }
  return result;
}
