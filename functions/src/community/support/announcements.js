// A business's membership holds its unread announcements, so the tab's badge and the in-app banner
// cost one read for each community.
import { countResponses } from "../../../../domain/community/announcement.js";
import { getMembershipReference } from "./accounts.js";

/** Returns the ids of the businesses that are active members. */
export async function readRecipientIds(transaction) {
  const members = await transaction.queryRecords(
    transaction.getCollection("members").where("status", "==", "active").select("businessId"),
  );
  return members.map((member) => member.businessId).filter(Boolean);
}

export function updateMemberships(transaction, businessIds, changes) {
  for (const businessId of businessIds) {
    transaction.firestoreTransaction.update(
      getMembershipReference(transaction, businessId),
      changes,
    );
  }
}

export function updateResponseCounts(
  transaction,
  announcementId,
  { removedResponses, addedResponses },
) {
  transaction.incrementTotals("announcements", announcementId, {
    previousTotals: countResponses(removedResponses),
    totals: countResponses(addedResponses),
  });
}
