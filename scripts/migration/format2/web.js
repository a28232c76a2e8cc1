import { MAX_NOTE_LENGTH } from "../../../domain/fieldSchemas.js";
import { MESSAGE_KINDS } from "../../../domain/messages/message.js";
import { createReceiptToken } from "../../../domain/web/links.js";

// The Cloud API rejects a template that ends with a placeholder.
const LINK_PARAGRAPH = "\n\nBuka {tautan} untuk melihat nota.";

function addReceiptToken(order) {
  return { receiptToken: createReceiptToken(), ...order };
}

function appendLink(template) {
  const exceedsLimit = template.length + LINK_PARAGRAPH.length > MAX_NOTE_LENGTH;
  return template.includes("{tautan}") || exceedsLimit ? template : template + LINK_PARAGRAPH;
}

function addTemplateLinks(settings) {
  if (settings.id !== "messages") return settings;
  const storedKinds = MESSAGE_KINDS.filter((kind) => kind in settings);
  return {
    ...settings,
    ...Object.fromEntries(storedKinds.map((kind) => [kind, appendLink(settings[kind])])),
  };
}

export const transforms = {
  "businesses/*/orders": [addReceiptToken],
  "businesses/*/settings": [addTemplateLinks],
};
