import {
  communityRequestSchema,
  reminderTemplateSchema,
} from "../../../domain/community/schemas.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { defineAdminOperation } from "./support/operations.js";

export const saveDuesReminderTemplate = defineAdminOperation(
  communityRequestSchema.extend({ ...reminderTemplateSchema.shape, ...expectedRecordShape }),
  (transaction, { reminderTemplate, expectedRecord }) => {
    assertExpectedRecord(transaction.community, expectedRecord, { reminderTemplate });
    transaction.updateCommunity({ reminderTemplate });
  },
);
