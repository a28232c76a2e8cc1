import { assertProofPending, removePendingProof } from "../../../domain/community/paymentProof.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { addNumberedPayment, updateLedger } from "./support/ledgers.js";
import { defineManagerOperation } from "./support/operations.js";

/** Records the proof's payment, once, and returns `{ paymentId }`. */
export const acceptPaymentProof = defineManagerOperation(
  communityRequestSchema.extend({ proofId: idSchema }),
  async (transaction, { proofId }, staff) => {
    const proof = await transaction.requireRecord("paymentProofs", proofId);
    if (proof.status === "accepted") return { paymentId: proof.paymentId };
    assertProofPending(proof);

    const { memberId, amountIdr, billIds, note } = proof;
    const paymentId = transaction.getCollection("payments").doc().id;
    const payment = { id: paymentId, method: "transfer", amountIdr, billIds, note, staff };
    await updateLedger(transaction, { memberId }, (ledger) => {
      const account = removePendingProof(ledger.account, proofId);
      return addNumberedPayment(transaction, { ...ledger, account }, payment);
    });
    const review = { status: "accepted", paymentId, reviewedAt: transaction.now };
    transaction.saveRecord("paymentProofs", proof, { ...proof, ...review });
    return { paymentId };
  },
);
