import {
  communityRequestSchema,
  reminderTemplateSchema,
} from "../../../domain/community/schemas.js";
import { defineAdminOperation } from "./support/operations.js";

export const saveDuesReminderTemplate = defineAdminOperation(
  communityRequestSchema.extend(reminderTemplateSchema.shape),
  (transaction, { reminderTemplate }) => transaction.updateCommunity({ reminderTemplate }),
);
