import { assertOpenCashSession, assertSufficientCash } from "../../domain/cash/cashSession.js";
import { getCashSessionReference } from "./queries.js";

/** Updates a session's running totals, with a pointer to the ledger entry that changed them. */
export function writeCashSessionTotals(
  client,
  transaction,
  { cashSession, branchId, entryId, calculateTotals },
) {
  assertOpenCashSession(cashSession, client.staff, branchId);
  const totals = calculateTotals(cashSession);
  assertSufficientCash(cashSession, totals);
  transaction.update(getCashSessionReference(client, cashSession.id), {
    ...totals,
    lastEntryId: entryId,
  });
}
