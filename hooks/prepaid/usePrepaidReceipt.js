import { getVoidId } from "../../domain/payments/payment.js";
import { createPrepaidReceipt, formatReceiptMessage } from "../../domain/prepaid/receipts.js";
import { useCustomer } from "../customers/useCustomers.js";
import { useReceiptSettings } from "../receipts/useReceiptSettings.js";
import { combineResults } from "../useLiveData.js";
import { useSession } from "../useSession.js";
import { usePrepaidEntry } from "./usePrepaid.js";

/** `data` is `{ entry, voidEntry, customer, receipt, message }`, or null for a missing entry. */
export function usePrepaidReceipt(entryId) {
  const { business, getBranch } = useSession();
  const entry = usePrepaidEntry(entryId);
  const result = combineResults({
    entry,
    voidEntry: usePrepaidEntry(getVoidId(entryId)),
    customer: useCustomer(entry.data?.customerId ?? null),
    settings: useReceiptSettings(),
  });
  if (!result.data) return result;
  if (!entry.data) return { ...result, data: null };

  const records = { ...result.data, business, branch: getBranch(entry.data.branchId) };
  const receipt = createPrepaidReceipt(records);
  return { ...result, data: { ...result.data, receipt, message: formatReceiptMessage(records) } };
}
