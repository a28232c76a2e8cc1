import { assertAdmitted } from "../../../domain/community/memberAccount.js";
import { duesPaymentSchema, memberRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { addNumberedPayment, listIds, updateLedger } from "./support/ledgers.js";
import { defineAdminSave } from "./support/operations.js";

// Two devices that mark one bill paid send different ids; the second must not become credit.
function assertBillsOpen(account, billIds) {
  const closedBillId = billIds.find((billId) => !listIds(account.openBills).includes(billId));
  if (closedBillId) {
    throw new DomainError(
      "community/bill-not-open",
      `bill ${closedBillId} is not an open bill of member ${account.id}`,
    );
  }
}

export const recordDuesPayment = defineAdminSave(
  "recordDuesPayment",
  memberRequestSchema.extend(duesPaymentSchema.shape),
  async (transaction, { memberId, saveId, billIds, ...input }, staff) => {
    await updateLedger(transaction, { memberId }, (ledger) => {
      assertAdmitted(ledger.account);
      assertBillsOpen(ledger.account, billIds);
      return addNumberedPayment(transaction, ledger, { ...input, id: saveId, billIds, staff });
    });
    return { receiptNumber: transaction.overview.lastReceiptNumber };
  },
);
