import { voidLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { getBillScope, updateLedger } from "./support/ledgers.js";
import { defineManagerOperation } from "./support/operations.js";

export const voidCommunityBill = defineManagerOperation(
  communityRequestSchema.extend({ billId: idSchema, reason: reasonSchema }),
  async (transaction, { billId, reason }) => {
    const bill = await transaction.requireRecord("bills", billId);

    await updateLedger(transaction, getBillScope(bill), (ledger) =>
      voidLedgerBill(ledger, billId, { voidReason: reason, voidedAt: transaction.now }),
    );
  },
);
