import { z } from "zod";
import { idSchema } from "../fieldSchemas.js";
import { normalizeText } from "../text.js";
import { MESSAGE_KINDS } from "./message.js";

const pastedTextSchema = z
  .string("field/required")
  .overwrite((text) => normalizeText(text).replace(/^Bearer | /gi, ""))
  .min(1, "field/required");
const graphIdSchema = pastedTextSchema.regex(/^[1-9]\d{4,24}$/, "chat/invalid-id");

export const chatChannelSchema = z.object({
  accountId: graphIdSchema,
  phoneNumberId: graphIdSchema,
  accessToken: pastedTextSchema.regex(/^[!-~]{1,1024}$/, "chat/invalid-token"),
});

export const chatNotificationSchema = z.object({
  messageId: idSchema,
  orderId: idSchema,
  kind: z.enum(MESSAGE_KINDS),
});

/** Returns "approved", "pending", "rejected", or "unsubmitted" when `template` has been edited. */
export function getReviewStatus(channel, kind, template) {
  const review = channel.reviews[kind];
  return review.template === template ? review.status : "unsubmitted";
}
