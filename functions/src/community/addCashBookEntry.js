import {
  assertEntryOrder,
  CASH_BOOK_ID,
  createCashEntry,
  postCashEntry,
} from "../../../domain/community/cashBook.js";
import { cashEntrySchema, communityRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { writePhoto } from "../shared/photos.js";
import { defineAdminSave } from "./support/operations.js";

export const addCashBookEntry = defineAdminSave(
  "addCashBookEntry",
  communityRequestSchema.extend(cashEntrySchema.shape),
  async (transaction, { saveId, photo, ...input }, staff) => {
    if (input.date > transaction.today) {
      throw new DomainError(
        "community/future-date",
        `date ${input.date} is after ${transaction.today}`,
      );
    }

    const cashBook = await transaction.requireRecord("cashBook", CASH_BOOK_ID);
    assertEntryOrder(cashBook, input);
    const reference = transaction.getReference("cashEntries", saveId);
    const entry = createCashEntry({
      ...input,
      id: saveId,
      photoPath: photo && writePhoto(transaction.firestoreTransaction, reference, photo),
      staffName: staff.name,
      createdAt: transaction.now,
    });
    transaction.createRecord("cashEntries", entry);
    transaction.saveRecord("cashBook", cashBook, postCashEntry(cashBook, entry));
  },
);
