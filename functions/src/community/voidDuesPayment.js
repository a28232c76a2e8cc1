import {
  createPaymentReversal,
  entersCashBook,
  isPriorPeriodCorrection,
} from "../../../domain/community/cashBook.js";
import { voidLedgerPayment } from "../../../domain/community/ledger.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { createVoidFields, updateLedger } from "./support/ledgers.js";
import { defineAdminOperation } from "./support/operations.js";
import { saveProofStatus } from "./support/proofs.js";

export const voidDuesPayment = defineAdminOperation(
  communityRequestSchema.extend({ paymentId: idSchema, reason: reasonSchema }),
  async (transaction, { paymentId, reason }, staff) => {
    const payment = await transaction.requireRecord("payments", paymentId);
    if (payment.isVoided) return;
    const [proof] = await transaction.findRecords("paymentProofs", "paymentId", paymentId);
    const voidFields = createVoidFields(transaction, reason, staff);
    const scope = {
      memberId: payment.memberId,
      billIds: payment.allocations.map((allocation) => allocation.billId),
      paymentIds: [paymentId, ...payment.sources.map((source) => source.paymentId)],
    };

    await updateLedger(transaction, scope, (ledger) =>
      voidLedgerPayment(ledger, paymentId, voidFields),
    );
    if (proof) saveProofStatus(transaction, proof, { status: "voided", reason, staff });
    if (!entersCashBook(payment)) return;

    // updateLedger has posted the amount; the entry itemizes the statement's correction total.
    const reversal = createPaymentReversal(
      { ...payment, ...voidFields },
      transaction.community.timeZone,
    );
    if (isPriorPeriodCorrection(reversal)) transaction.createRecord("cashEntries", reversal);
  },
);
