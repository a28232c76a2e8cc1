import { voidBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { defineManagerCallable } from "./support/callables.js";
import { updateLedger } from "./support/ledgers.js";

export const voidCommunityBill = defineManagerCallable(
  communityRequestSchema.extend({ billId: idSchema, reason: reasonSchema }),
  async (transaction, { billId, reason }) => {
    const { memberId, allocations } = await transaction.requireRecord("bills", billId);
    const paymentIds = allocations.map((allocation) => allocation.paymentId);

    await updateLedger(transaction, { memberId, billIds: [billId], paymentIds }, (ledger) =>
      voidBill(ledger, billId, { voidReason: reason, voidedAt: transaction.now }),
    );
  },
);
