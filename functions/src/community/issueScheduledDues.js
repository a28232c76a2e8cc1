import { onSchedule } from "firebase-functions/v2/scheduler";
import { getBusinessMonth } from "../../../domain/businessDate.js";
import { firestore } from "../shared/firebase.js";
import { completeBillingRuns, queryIncompleteRuns, startDuesRuns } from "./support/billing.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";

// Midnight reaches WIB last, so one run serves every zone. Running daily catches up on a failure.
const SCHEDULE_OPTIONS = {
  schedule: "5 0 * * *",
  timeZone: "Asia/Jakarta",
  timeoutSeconds: 1800,
  retryCount: 3,
};

async function listCommunityIdsToBill(date) {
  const [communities, runs] = await Promise.all([
    firestore
      .collection("communities")
      .where("nextDuesPeriod", "<=", getBusinessMonth(date, "WIT"))
      .select()
      .get(),
    queryIncompleteRuns(firestore.collectionGroup("billingRuns")).get(),
  ]);
  return new Set([
    ...communities.docs.map((community) => community.id),
    ...runs.docs.map((run) => run.ref.parent.parent.id),
  ]);
}

export const issueScheduledDues = onSchedule(SCHEDULE_OPTIONS, async ({ scheduleTime }) => {
  const date = new Date(scheduleTime);
  const errors = [];
  for (const communityId of await listCommunityIdsToBill(date)) {
    try {
      await runCommunityTransaction(communityId, (transaction) => startDuesRuns(transaction, date));
      await completeBillingRuns(communityId);
    } catch (cause) {
      errors.push(new Error(`billing failed for communityId ${communityId}`, { cause }));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `billing failed for ${errors.length} communities`);
  }
});
