import { CASH_BOOK_ID, createReversal, postCashEntry } from "../../../domain/community/cashBook.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { defineAdminOperation } from "./support/operations.js";

export const reverseCashBookEntry = defineAdminOperation(
  communityRequestSchema.extend({ entryId: idSchema, reason: reasonSchema }),
  async (transaction, { entryId, reason }, staff) => {
    const entry = await transaction.requireRecord("cashEntries", entryId);
    const reversal = createReversal(entry, {
      reason,
      staffName: staff.name,
      createdAt: transaction.now,
      timeZone: transaction.community.timeZone,
    });
    if (await transaction.readRecord("cashEntries", reversal.id)) return;

    const cashBook = await transaction.requireRecord("cashBook", CASH_BOOK_ID);
    transaction.createRecord("cashEntries", reversal);
    transaction.saveRecord("cashBook", cashBook, postCashEntry(cashBook, reversal));
  },
);
