import { refundCredit } from "../../../domain/community/ledger.js";
import { creditRefundSchema, memberRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { defineManagerCallable } from "./support/callables.js";
import { createPaymentStamp, updateLedger } from "./support/ledgers.js";

export const refundMemberCredit = defineManagerCallable(
  memberRequestSchema.extend({ ...creditRefundSchema.shape, paymentId: idSchema }),
  async (transaction, { memberId, paymentId, ...input }, staff) => {
    if (await transaction.readRecord("payments", paymentId)) return;

    await updateLedger(transaction, { memberId }, (ledger) => {
      const stamp = createPaymentStamp(transaction, ledger.account, staff);
      return refundCredit(ledger, { ...input, ...stamp, id: paymentId, note: "" });
    });
  },
);
