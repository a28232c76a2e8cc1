import { serverTimestamp } from "firebase/firestore";
import { createCashSessionFields } from "../../domain/cash/cashSession.js";
import { sessionClosingSchema } from "../../domain/cash/cashSessionSchemas.js";
import { planCashMovement } from "../../domain/cash/planCashMovement.js";
import { planSessionClosing } from "../../domain/cash/planSessionClosing.js";
import { DomainError } from "../../domain/DomainError.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertRupiah } from "../../domain/money.js";
import { assertBranchAccess, assertRole, CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { applyWrites } from "../applyWrites.js";
import { callOperation } from "../callOperation.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { runRecoverableSave } from "../saves/saveRecords.js";
import { getRemainderReference } from "./dropQueries.js";
import { getCashSessionReference } from "./queries.js";

/** The lock document that limits a staff member to one open session. */
function getLockReference(client, staffId) {
  return getBusinessDocument(client, "openCashSessions", staffId);
}

/**
 * Opens a session that claims `remainderId`, or has separate cash without one. Needs no save record:
 * the lock rejects a second opening, and a closed session is final.
 */
export function openCashSession(client, { sessionId, branchId, openingIdr, remainderId }) {
  const { staff } = client;
  const references = {
    savedSession: getCashSessionReference(client, sessionId),
    lock: getLockReference(client, staff.id),
    remainder: getRemainderReference(client, remainderId),
  };

  return runSave(client, references, (transaction, { savedSession, lock, remainder }) => {
    if (savedSession) {
      assertSameInput(savedSession, { branchId, openingIdr });
      return { sessionId };
    }
    assertBranchAccess(staff, CASHIER_ROLES, branchId);
    assertRupiah(openingIdr);
    if (lock) {
      throw new DomainError(
        "cash-session/already-open",
        `staff ${staff.id} has open session ${lock.sessionId}`,
      );
    }
    if (remainderId && !remainder) {
      throw new DomainError(
        "cash-session/remainder-claimed",
        `remainderId ${remainderId} does not exist`,
      );
    }
    if (remainder) transaction.delete(references.remainder);
    transaction.set(
      references.savedSession,
      createCashSessionFields({
        branchId,
        staff,
        openingIdr,
        remainder,
        openedAt: serverTimestamp(),
      }),
    );
    transaction.set(references.lock, { sessionId });
    return { sessionId };
  });
}

/** Closes the user's own session, or anyone's for an owner. */
export function closeCashSession(client, { sessionId, expectedVarianceIdr, ...input }) {
  const { staff } = client;
  const reference = getCashSessionReference(client, sessionId);

  return runSave(client, { cashSession: reference }, (transaction, { cashSession }) => {
    if (cashSession.staffId !== staff.id) assertRole(staff, OWNER_ROLES);
    const closing = { ...parseInput(sessionClosingSchema, input), expectedVarianceIdr };
    if (cashSession.status === "closed") {
      const isRetry =
        cashSession.closedById === staff.id &&
        cashSession.closingCountIdr === closing.closingCountIdr &&
        cashSession.remainderIdr === closing.remainderIdr;
      if (isRetry) return;
      throw new DomainError("cash-session/already-closed", `cash session ${sessionId} is closed`);
    }
    const writes = planSessionClosing({ cashSession, staff }, closing, serverTimestamp());
    applyWrites(client, transaction, writes);
    transaction.delete(getLockReference(client, cashSession.staffId));
  });
}

export function recordCashMovement(client, input) {
  const request = { operation: "recordCashMovement", input };
  const references = { cashSession: getCashSessionReference(client, input.sessionId) };

  return runRecoverableSave(client, request, references, (transaction, { cashSession }) => {
    const writes = planCashMovement({ cashSession, staff: client.staff }, input, serverTimestamp());
    applyWrites(client, transaction, writes);
  });
}

export function confirmCashDrop(client, input) {
  return callOperation(client, "cash", "confirmCashDrop", input);
}

export function voidCashDrop(client, input) {
  return callOperation(client, "cash", "voidCashDrop", input);
}

export function correctCashCount(client, input) {
  return callOperation(client, "cash", "correctCashCount", input);
}
