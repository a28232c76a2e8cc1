import { serverTimestamp } from "firebase/firestore";
import { calculateVariance, createCashSessionFields } from "../../domain/cash/cashSession.js";
import { DomainError } from "../../domain/DomainError.js";
import { noteSchema, parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertPositiveRupiah, assertRupiah } from "../../domain/money.js";
import { assertBranchAccess, assertRole, CASHIER_ROLES, OWNER_ROLES } from "../../domain/roles.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";
import { runRecoverableSave } from "../saves/saveRecords.js";
import { createAuthorFields } from "../stamps.js";
import { getCashMovementReference, getCashSessionReference } from "./queries.js";
import { writeCashSessionTotals } from "./sessionTotals.js";

/** The lock document that limits a staff member to one open session. */
function getLockReference(client, staffId) {
  return getBusinessDocument(client, "openCashSessions", staffId);
}

/** Needs no save record: the lock refuses a second opening, and a closed session is final. */
export function openCashSession(client, { sessionId, branchId, openingIdr }) {
  const { staff } = client;
  const references = {
    savedSession: getCashSessionReference(client, sessionId),
    lock: getLockReference(client, staff.id),
  };

  return runSave(client, references, (transaction, { savedSession, lock }) => {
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
    transaction.set(
      references.savedSession,
      createCashSessionFields({ branchId, staff, openingIdr, openedAt: serverTimestamp() }),
    );
    transaction.set(references.lock, { sessionId });
    return { sessionId };
  });
}

/** Closes the user's own session, or anyone's for an owner. Returns `{ varianceIdr }`. */
export function closeCashSession(client, { sessionId, closingCountIdr, closingNote = "" }) {
  const { staff } = client;
  const reference = getCashSessionReference(client, sessionId);

  return runSave(client, { cashSession: reference }, (transaction, { cashSession }) => {
    if (cashSession.staffId !== staff.id) assertRole(staff, OWNER_ROLES);
    assertRupiah(closingCountIdr);
    const varianceIdr = calculateVariance(cashSession, closingCountIdr);
    if (cashSession.status === "closed") {
      const isRetry =
        cashSession.closedById === staff.id && cashSession.closingCountIdr === closingCountIdr;
      if (isRetry) return { varianceIdr };
      throw new DomainError("cash-session/already-closed", `cash session ${sessionId} is closed`);
    }
    transaction.update(reference, {
      status: "closed",
      closingCountIdr,
      varianceIdr,
      closingNote: parseInput(noteSchema, closingNote),
      closedById: staff.id,
      closedByName: staff.name,
      closedAt: serverTimestamp(),
    });
    transaction.delete(getLockReference(client, cashSession.staffId));
    return { varianceIdr };
  });
}

/** `amountIdr` is positive for cash in and negative for cash out. */
export function recordCashMovement(client, input) {
  const { saveId, sessionId, amountIdr, reason } = input;
  const request = { operation: "recordCashMovement", input };
  const references = { cashSession: getCashSessionReference(client, sessionId) };

  return runRecoverableSave(client, request, references, (transaction, { cashSession }) => {
    assertPositiveRupiah(Math.abs(amountIdr));
    const branchId = cashSession?.branchId;
    writeCashSessionTotals(client, transaction, {
      cashSession,
      branchId,
      entryId: saveId,
      calculateTotals: ({ movementsIdr }) => ({ movementsIdr: movementsIdr + amountIdr }),
    });
    transaction.set(getCashMovementReference(client, saveId), {
      ...createAuthorFields(client),
      branchId,
      sessionId,
      amountIdr,
      reason: parseInput(reasonSchema, reason),
      createdAt: serverTimestamp(),
    });
  });
}
