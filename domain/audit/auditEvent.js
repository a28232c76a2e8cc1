import { planCreate } from "../writes.js";

/**
 * - `difference`: cash that is over (a positive `amountIdr`) or short (a negative one).
 * - `cashOut`: cash that left a session as neither an expense nor a cash drop.
 * - `reversal`: money or a sale that was undone.
 * - `edit`: a change to an amount, with a signed `amountIdr`.
 */
export const AUDIT_GROUPS = ["difference", "cashOut", "reversal", "edit", "discount", "other"];
const MONEY_GROUPS = ["difference", "cashOut", "reversal"];

export function isMoneyGroup(group) {
  return MONEY_GROUPS.includes(group);
}

/**
 * Returns an audit event. Its id derives from `sourceId` and `kind`, so a repeat stores one event.
 *
 * - `kind` has a title under `auditEvents.kinds` in the locales, and `group` is in AUDIT_GROUPS.
 * - `stamp` names the responsible staff member. Its `at` may be a server timestamp.
 * - `details` holds `branchId`, any of `amountIdr`, `reason` and `subject` (such as an order's
 *   code), and the id of the record to open, under a field that screens/audit/auditDisplay.js lists.
 * - An event that corrects a difference also has `previousIdr`, the difference until then, and
 *   `countedAt`, a time in the month whose staff totals hold that difference.
 */
export function createAuditEvent({ sourceId, kind, group, stamp, ...details }) {
  const { staffId, staffName, at } = stamp;
  return {
    amountIdr: null,
    reason: "",
    subject: "",
    ...details,
    id: `${sourceId}-${kind}`,
    kind,
    group,
    isMoney: isMoneyGroup(group),
    staffId,
    staffName,
    at,
    isReviewed: false,
  };
}

/** Returns the write that stores `createAuditEvent(description)`. */
export function planAuditEvent(description) {
  const { id, ...fields } = createAuditEvent(description);
  return planCreate(`auditEvents/${id}`, fields);
}
