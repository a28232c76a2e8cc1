import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { messageTemplateSchema, resolveTemplates } from "../../domain/messages/message.js";
import { callOperation } from "../callOperation.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function getMessageSettingsReference(client) {
  return getBusinessDocument(client, "settings", "messages");
}

export function getChatChannelReference(client) {
  return getBusinessDocument(client, "settings", "chatChannel");
}

export function saveMessageTemplate(client, { kind, expectedRecord, ...input }) {
  const reference = getMessageSettingsReference(client);
  return runSave(client, { settings: reference }, (transaction, { settings }) => {
    const { template } = parseInput(messageTemplateSchema, input);
    const savedTemplate = resolveTemplates(settings)[kind];
    assertExpectedRecord({ template: savedTemplate }, expectedRecord, { template });
    transaction.set(reference, { [kind]: template }, { merge: true });
  });
}

export function connectChatChannel(client, credential) {
  return callOperation(client, "messages", "connectChatChannel", credential);
}

export function disconnectChatChannel(client) {
  return callOperation(client, "messages", "disconnectChatChannel");
}

export function syncChatTemplates(client) {
  return callOperation(client, "messages", "syncChatTemplates");
}

export function sendChatNotification(client, { messageId, orderId, kind }) {
  return callOperation(client, "messages", "sendChatNotification", { messageId, orderId, kind });
}
