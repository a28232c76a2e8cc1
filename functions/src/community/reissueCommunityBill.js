import { reissueLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { updateLedger } from "./support/ledgers.js";
import { defineManagerOperation } from "./support/operations.js";

export const reissueCommunityBill = defineManagerOperation(
  communityRequestSchema.extend({ billId: idSchema }),
  async (transaction, { billId }) => {
    const { memberId } = await transaction.requireRecord("bills", billId);

    await updateLedger(transaction, { memberId, billIds: [billId] }, (ledger) =>
      reissueLedgerBill(ledger, billId, transaction.now),
    );
  },
);
