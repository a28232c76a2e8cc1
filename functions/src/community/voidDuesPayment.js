import {
  createPaymentReversal,
  isPriorPeriodCorrection,
} from "../../../domain/community/cashBook.js";
import { voidLedgerPayment } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { updateLedger } from "./support/ledgers.js";
import { defineManagerOperation } from "./support/operations.js";

export const voidDuesPayment = defineManagerOperation(
  communityRequestSchema.extend({ paymentId: idSchema, reason: reasonSchema }),
  async (transaction, { paymentId, reason }) => {
    const payment = await transaction.requireRecord("payments", paymentId);
    if (payment.isVoided) return;
    const voidFields = { voidReason: reason, voidedAt: transaction.now };
    const scope = {
      memberId: payment.memberId,
      billIds: payment.allocations.map((allocation) => allocation.billId),
      paymentIds: [paymentId, ...payment.sources.map((source) => source.paymentId)],
    };

    await updateLedger(transaction, scope, (ledger) =>
      voidLedgerPayment(ledger, paymentId, voidFields),
    );
    // updateLedger has posted the amount; the entry itemizes the statement's correction total.
    const reversal = createPaymentReversal(
      { ...payment, ...voidFields },
      transaction.community.timeZone,
    );
    if (isPriorPeriodCorrection(reversal)) transaction.createRecord("cashEntries", reversal);
  },
);
