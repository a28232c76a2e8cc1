import {
  CASH_BOOK_ID,
  createCashEntry,
  postCashEntry,
} from "../../../domain/community/cashBook.js";
import { cashEntrySchema, communityRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { assertSameInput } from "../../../domain/idempotency.js";
import { writePhoto } from "../shared/photos.js";
import { defineManagerOperation } from "./support/operations.js";

export const addCashBookEntry = defineManagerOperation(
  communityRequestSchema.extend({ ...cashEntrySchema.shape, entryId: idSchema }),
  async (transaction, { entryId, photo, ...input }) => {
    const savedEntry = await transaction.readRecord("cashEntries", entryId);
    if (savedEntry) {
      assertSameInput(savedEntry, createCashEntry(input));
      return;
    }
    if (input.date > transaction.today) {
      throw new DomainError(
        "community/future-date",
        `date ${input.date} is after ${transaction.today}`,
      );
    }

    const cashBook = await transaction.requireRecord("cashBook", CASH_BOOK_ID);
    const reference = transaction.getReference("cashEntries", entryId);
    const entry = createCashEntry({
      ...input,
      id: entryId,
      photoPath: photo && writePhoto(transaction.firestoreTransaction, reference, photo),
      createdAt: transaction.now,
    });
    transaction.createRecord("cashEntries", entry);
    transaction.saveRecord("cashBook", cashBook, postCashEntry(cashBook, entry));
  },
);
