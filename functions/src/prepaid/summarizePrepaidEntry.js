import { toRecord } from "../../../domain/record.js";
import { applyRecordChange } from "../reports/applyRecordChange.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { getBusinessReference } from "../shared/firebase.js";

// An import updates the summaries itself, once for each chunk of rows.
function isOpening(snapshot) {
  return [snapshot.get("kind"), snapshot.get("voidedKind")].includes("opening");
}

/** Also counts the payments that the entry lists, which belong to no order. */
export const summarizePrepaidEntry = defineTrigger(
  {
    eventType: "written",
    document: "prepaidLedger/{entryId}",
    // A customer merge is the only update, and it changes no total.
    isRelevant: ({ before, after }) => !before.exists && !isOpening(after),
  },
  async (event) => {
    const entry = toRecord(event.data.after);
    const collection = getBusinessReference(event.params.businessId).collection("payments");
    const snapshots = await Promise.all(entry.payments.map(({ id }) => collection.doc(id).get()));
    await applyRecordChange(event, {
      records: { prepaidLedger: [entry], payments: snapshots.map(toRecord) },
    });
  },
);
