import { getBusinessMonth } from "../../../domain/businessDate.js";
import { firestore } from "../shared/firebase.js";
import { runEach } from "../shared/runEach.js";
import { completeBillingRuns, queryIncompleteRuns, startDuesRuns } from "./support/billing.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";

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

/** Runs daily, and so catches up on a failure. */
export async function issueScheduledDues(date) {
  await runEach(await listCommunityIdsToBill(date), async (communityId) => {
    await runCommunityTransaction(communityId, (transaction) =>
      startDuesRuns(transaction, { date }),
    );
    await completeBillingRuns(communityId);
  });
}
