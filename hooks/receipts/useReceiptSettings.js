import { getReceiptSettingsReference } from "../../data/receipts/receiptSettings.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../domain/receipts/settings.js";
import { useLiveDocument } from "../useLiveData.js";

/** `data` holds the defaults until the owner saves the settings. */
export function useReceiptSettings() {
  const result = useLiveDocument("receiptSettings", getReceiptSettingsReference);
  return { ...result, data: result.data === null ? DEFAULT_RECEIPT_SETTINGS : result.data };
}
