import { listAuditEvents } from "../../../domain/audit/auditEvents.js";
import { toRecord } from "../../../domain/record.js";
import { storeAuditEventOnce } from "../audit/writeAuditEvents.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { getBusinessReference } from "../shared/firebase.js";

/** A session's lock is written when it opens and closes. The session changes with every payment. */
export const auditCashDifferences = defineTrigger(
  { eventType: "written", document: "openCashSessions/{staffId}" },
  async ({ params: { businessId }, data: { before, after } }) => {
    const sessionId = (after.exists ? after : before).get("sessionId");
    const reference = getBusinessReference(businessId).collection("cashSessions").doc(sessionId);
    const cashSession = toRecord(await reference.get());
    if (!cashSession) return;

    for (const auditEvent of listAuditEvents({}, { cashSessions: [cashSession] })) {
      await storeAuditEventOnce(businessId, auditEvent);
    }
  },
);
