import { voidLedgerBill } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { createVoidFields, getBillScope, updateLedger } from "./support/ledgers.js";
import { defineAdminOperation } from "./support/operations.js";

export const voidCommunityBill = defineAdminOperation(
  communityRequestSchema.extend({ billId: idSchema, reason: reasonSchema }),
  async (transaction, { billId, reason }, staff) => {
    const bill = await transaction.requireRecord("bills", billId);

    await updateLedger(transaction, getBillScope(bill), (ledger) =>
      voidLedgerBill(ledger, billId, createVoidFields(transaction, reason, staff)),
    );
  },
);
