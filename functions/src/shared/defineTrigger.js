import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from "firebase-functions/v2/firestore";
import { CURRENT_FORMAT } from "../../../domain/migration/storedFormat.js";
import { getBusinessReference } from "./firebase.js";

const TRIGGER_FACTORIES = {
  created: onDocumentCreated,
  deleted: onDocumentDeleted,
  updated: onDocumentUpdated,
  written: onDocumentWritten,
};

/** Returns undefined for a deletion, which a migration never performs. */
function getWriteTime(eventType, { data }) {
  return eventType === "created" ? data.updateTime : data.after?.updateTime;
}

// Rules and callables reject writes to a business until its migration has ended, so an earlier
// write is the migration's own. `migratedAt` is absent from a business that was never migrated.
async function isCurrentFormatWrite(businessId, writeTime) {
  const business = await getBusinessReference(businessId).get();
  const migratedAt = business.get("migratedAt");
  const isMigrationWrite = migratedAt && writeTime && writeTime <= migratedAt;
  return business.get("format") === CURRENT_FORMAT && !isMigrationWrite;
}

/**
 * Defines a retried trigger on `document`, a path under `businesses/{businessId}`, or by default on
 * the business itself. `handler(event)` never runs for a migration's write or for an erased
 * business, so it sees only the current format.
 *
 * That check costs one read. `isRelevant(event.data)` avoids it; it can receive snapshots of an
 * older format, so it must read them with `snapshot.get`. `options` go to the trigger.
 */
export function defineTrigger(
  { eventType, document, isRelevant = () => true, ...options },
  handler,
) {
  const path = ["businesses/{businessId}", document].filter(Boolean).join("/");
  return TRIGGER_FACTORIES[eventType](
    { document: path, retry: true, ...options },
    async (event) => {
      if (!isRelevant(event.data)) return;
      const writeTime = getWriteTime(eventType, event);
      if (await isCurrentFormatWrite(event.params.businessId, writeTime)) await handler(event);
    },
  );
}
