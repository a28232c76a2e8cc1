import {
  CASH_BOOK_ID,
  createCashEntry,
  postCashEntry,
} from "../../../domain/community/cashBook.js";
import { cashEntrySchema, communityRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { writePhoto } from "../shared/photos.js";
import { defineManagerSave } from "./support/operations.js";

export const addCashBookEntry = defineManagerSave(
  "addCashBookEntry",
  communityRequestSchema.extend(cashEntrySchema.shape),
  async (transaction, { saveId, photo, ...input }) => {
    if (input.date > transaction.today) {
      throw new DomainError(
        "community/future-date",
        `date ${input.date} is after ${transaction.today}`,
      );
    }

    const cashBook = await transaction.requireRecord("cashBook", CASH_BOOK_ID);
    const reference = transaction.getReference("cashEntries", saveId);
    const entry = createCashEntry({
      ...input,
      id: saveId,
      photoPath: photo && writePhoto(transaction.firestoreTransaction, reference, photo),
      createdAt: transaction.now,
    });
    transaction.createRecord("cashEntries", entry);
    transaction.saveRecord("cashBook", cashBook, postCashEntry(cashBook, entry));
  },
);
