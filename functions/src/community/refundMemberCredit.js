import { refundLedgerCredit } from "../../../domain/community/ledger.js";
import { creditRefundSchema, memberRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { assertSameInput } from "../../../domain/idempotency.js";
import { createPaymentStamp, updateLedger } from "./support/ledgers.js";
import { defineManagerOperation } from "./support/operations.js";

export const refundMemberCredit = defineManagerOperation(
  memberRequestSchema.extend({ ...creditRefundSchema.shape, paymentId: idSchema }),
  async (transaction, { memberId, paymentId, ...input }, staff) => {
    const savedRefund = await transaction.readRecord("payments", paymentId);
    if (savedRefund) {
      assertSameInput(savedRefund, { ...input, amountIdr: -input.amountIdr });
      return;
    }

    await updateLedger(transaction, { memberId }, (ledger) => {
      const stamp = createPaymentStamp(transaction, ledger.account, staff);
      return refundLedgerCredit(ledger, { ...input, ...stamp, id: paymentId, note: "" });
    });
  },
);
