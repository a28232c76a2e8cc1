import {
  communityRequestSchema,
  reminderTemplateSchema,
} from "../../../domain/community/schemas.js";
import { defineManagerOperation } from "./support/operations.js";

export const saveDuesReminderTemplate = defineManagerOperation(
  communityRequestSchema.extend(reminderTemplateSchema.shape),
  (transaction, { reminderTemplate }) => transaction.updateCommunity({ reminderTemplate }),
);
