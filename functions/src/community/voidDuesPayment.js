import { voidPayment } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { defineManagerCallable } from "./support/callables.js";
import { updateLedger } from "./support/ledgers.js";

export const voidDuesPayment = defineManagerCallable(
  communityRequestSchema.extend({ paymentId: idSchema, reason: reasonSchema }),
  async (transaction, { paymentId, reason }) => {
    const payment = await transaction.requireRecord("payments", paymentId);
    const scope = {
      memberId: payment.memberId,
      billIds: payment.allocations.map((allocation) => allocation.billId),
      paymentIds: [paymentId, ...payment.sources.map((source) => source.paymentId)],
    };

    await updateLedger(transaction, scope, (ledger) =>
      voidPayment(ledger, paymentId, { voidReason: reason, voidedAt: transaction.now }),
    );
  },
);
