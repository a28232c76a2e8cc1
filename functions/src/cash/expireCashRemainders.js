import { FieldValue } from "firebase-admin/firestore";
import { planCashDrop, REMAINDER_TTL_MS } from "../../../domain/cash/cashDrop.js";
import { toRecord } from "../../../domain/record.js";
import { applyWrites } from "../shared/applyWrites.js";
import { firestore } from "../shared/firebase.js";
import { runEach } from "../shared/runEach.js";

function expireRemainder(remainderPath) {
  const reference = firestore.doc(remainderPath);
  return firestore.runTransaction(async (transaction) => {
    const remainder = toRecord(await transaction.get(reference));
    const isClaimed = remainder === null;
    if (isClaimed) return;

    // A remainder has the id, the branch and the staff member of its session.
    const dropWrite = planCashDrop(remainder, {
      source: "remainder",
      sourceId: remainder.id,
      amountIdr: remainder.amountIdr,
      at: FieldValue.serverTimestamp(),
    });
    applyWrites(transaction, reference.parent.parent.id, [dropWrite]);
    transaction.delete(reference);
  });
}

/** Turns each remainder that has waited REMAINDER_TTL_MS at `date` into a pending cash drop. */
export async function expireCashRemainders(date) {
  const remainders = await firestore
    .collectionGroup("cashRemainders")
    .where("leftAt", "<=", new Date(date - REMAINDER_TTL_MS))
    .select()
    .get();
  const remainderPaths = remainders.docs.map(({ ref }) => ref.path);
  await runEach(remainderPaths, expireRemainder);
}
