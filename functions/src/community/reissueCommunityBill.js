import { reissueLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { defineManagerCallable } from "./support/callables.js";
import { updateLedger } from "./support/ledgers.js";

export const reissueCommunityBill = defineManagerCallable(
  communityRequestSchema.extend({ billId: idSchema }),
  async (transaction, { billId }) => {
    const { memberId } = await transaction.requireRecord("bills", billId);

    await updateLedger(transaction, { memberId, billIds: [billId] }, (ledger) =>
      reissueLedgerBill(ledger, billId, transaction.now),
    );
  },
);
