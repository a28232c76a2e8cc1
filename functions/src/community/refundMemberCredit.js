import { refundLedgerCredit } from "../../../domain/community/ledger.js";
import { creditRefundSchema, memberRequestSchema } from "../../../domain/community/schemas.js";
import { createPaymentStamp, updateLedger } from "./support/ledgers.js";
import { defineAdminSave } from "./support/operations.js";

export const refundMemberCredit = defineAdminSave(
  "refundMemberCredit",
  memberRequestSchema.extend(creditRefundSchema.shape),
  async (transaction, { memberId, saveId, ...input }, staff) => {
    await updateLedger(transaction, { memberId }, (ledger) => {
      const stamp = createPaymentStamp(transaction, ledger.account, staff);
      return refundLedgerCredit(ledger, { ...input, ...stamp, id: saveId, note: "" });
    });
  },
);
