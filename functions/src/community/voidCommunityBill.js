import { voidLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { defineManagerCallable } from "./support/callables.js";
import { getBillScope, updateLedger } from "./support/ledgers.js";

export const voidCommunityBill = defineManagerCallable(
  communityRequestSchema.extend({ billId: idSchema, reason: reasonSchema }),
  async (transaction, { billId, reason }) => {
    const bill = await transaction.requireRecord("bills", billId);

    await updateLedger(transaction, getBillScope(bill), (ledger) =>
      voidLedgerBill(ledger, billId, { voidReason: reason, voidedAt: transaction.now }),
    );
  },
);
