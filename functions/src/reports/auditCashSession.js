import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { getBusinessReference } from "../shared/firebase.js";
import { applyRecordChange } from "./applyRecordChange.js";

/** Closing a session deletes its lock. A trigger on the session would run for every payment. */
export const auditCashSession = defineTrigger(
  { eventType: "deleted", document: "openCashSessions/{staffId}" },
  async (event) => {
    const reference = getBusinessReference(event.params.businessId)
      .collection("cashSessions")
      .doc(event.data.get("sessionId"));
    const cashSession = toRecord(await reference.get());
    if (!cashSession) return;

    await applyRecordChange(event, { records: { cashSessions: [cashSession] } });
  },
);
