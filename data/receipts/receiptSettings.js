import { assertExpectedRecord } from "../../domain/expectedRecord.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { DEFAULT_RECEIPT_SETTINGS, receiptSettingsSchema } from "../../domain/receipts/settings.js";
import { getBusinessDocument } from "../references.js";
import { runSave } from "../runSave.js";

export function getReceiptSettingsReference(client) {
  return getBusinessDocument(client, "settings", "receipt");
}

export function saveReceiptSettings(client, { expectedRecord, ...input }) {
  const reference = getReceiptSettingsReference(client);
  return runSave(client, { settings: reference }, (transaction, { settings }) => {
    const fields = parseInput(receiptSettingsSchema, input);
    assertExpectedRecord(settings ?? DEFAULT_RECEIPT_SETTINGS, expectedRecord, fields);
    transaction.set(reference, fields);
  });
}
