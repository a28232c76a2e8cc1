import {
  communityRequestSchema,
  reminderTemplateSchema,
} from "../../../domain/community/schemas.js";
import { defineManagerCallable } from "./support/callables.js";

export const saveDuesReminderTemplate = defineManagerCallable(
  communityRequestSchema.extend(reminderTemplateSchema.shape),
  (transaction, { reminderTemplate }) => transaction.updateCommunity({ reminderTemplate }),
);
