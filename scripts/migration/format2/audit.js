import { isMoneyGroup } from "../../../domain/audit/auditEvent.js";

const GROUPS_BY_KIND = {
  cancellation: "reversal",
  correction: "edit",
  discount: "discount",
  expenseVoid: "reversal",
  lineMismatch: "other",
  refund: "reversal",
  unpaidHandover: "other",
  variance: "difference",
  void: "reversal",
};

// Earlier events count as reviewed, so that the owner does not start with the whole history waiting.
function addGroup({ orderCode, customerName, businessDate, ...auditEvent }) {
  const group = GROUPS_BY_KIND[auditEvent.kind];
  const subject = orderCode ? `${orderCode} · ${customerName}` : "";
  return { group, isMoney: isMoneyGroup(group), subject, isReviewed: true, ...auditEvent };
}

// Format 1 named whoever closed the session.
async function nameSessionStaff(auditEvent, { readRecord }) {
  if (auditEvent.kind !== "variance") return auditEvent;
  const { staffId, staffName } = await readRecord(`cashSessions/${auditEvent.sessionId}`);
  return { ...auditEvent, staffId, staffName };
}

export const transforms = { "businesses/*/auditEvents": [addGroup, nameSessionStaff] };
