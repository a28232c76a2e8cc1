import { parseInput } from "../../domain/fieldSchemas.js";
import { receiptSettingsSchema } from "../../domain/receipts/settings.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function getReceiptSettingsReference(client) {
  return getBusinessDocument(client, "settings", "receipt");
}

export function saveReceiptSettings(client, input) {
  const reference = getReceiptSettingsReference(client);
  return runSave(client, { settings: reference }, (transaction) => {
    transaction.set(reference, parseInput(receiptSettingsSchema, input));
  });
}
