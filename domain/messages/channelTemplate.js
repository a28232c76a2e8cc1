// The Cloud API's rules for a template. A WhatsApp draft has none of them.
import { messageTemplateSchema } from "./message.js";

const PLACEHOLDER_PATTERN = /\{\w+\}/g;

function hasEnoughWords(template) {
  const placeholderCount = template.match(PLACEHOLDER_PATTERN)?.length ?? 0;
  const words = template
    .replace(PLACEHOLDER_PATTERN, " ")
    .split(/\s+/)
    .filter((token) => /[a-z\d]/i.test(token));
  return words.length >= 2 * placeholderCount + 1;
}

export const channelTemplateSchema = messageTemplateSchema.extend({
  template: messageTemplateSchema.shape.template
    .refine((template) => !/^\{|\}$/.test(template), "message/edge-placeholder")
    .refine(hasEnoughWords, "message/too-few-words"),
});
