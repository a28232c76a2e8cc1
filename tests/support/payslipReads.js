import { Transaction } from "firebase-admin/firestore";
import * as operations from "../../functions/src/wages/operations.js";
import { createOperationRunner } from "./createOperationRunner.js";
import { createPaymentInput } from "./wages.js";

// defineOperation reads the caller's user, business and Staff record outside the transaction.
const MEMBERSHIP_READ_COUNT = 3;

export const runWageOperation = createOperationRunner(operations);

/** Drafts and pays `month` in this process. Returns the reads of both, plus the phone's of the payslip. */
export async function payAndCountReads(owner, staffId, month) {
  let readCount = 2 * MEMBERSHIP_READ_COUNT + 1;
  const { get } = Transaction.prototype;
  Transaction.prototype.get = async function getAndCount(target) {
    const snapshot = await get.call(this, target);
    // A query without results is billed as one read.
    readCount += snapshot.size || 1;
    return snapshot;
  };
  try {
    const { draft } = await runWageOperation(owner, "getPayslipDraft", { staffId, month });
    await runWageOperation(owner, "payPayslip", createPaymentInput(draft));
  } finally {
    Transaction.prototype.get = get;
  }
  return readCount;
}
