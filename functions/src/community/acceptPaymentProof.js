import { assertProofPending, removePendingProof } from "../../../domain/community/paymentProof.js";
import {
  communityRequestSchema,
  proofAcceptanceSchema,
} from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { addNumberedPayment, updateLedger } from "./support/ledgers.js";
import { defineAdminOperation } from "./support/operations.js";
import { saveProofStatus } from "./support/proofs.js";

/** Records a payment of the `amountIdr` that the reviewer confirms, once, and returns `{ paymentId }`. */
export const acceptPaymentProof = defineAdminOperation(
  communityRequestSchema.extend({ ...proofAcceptanceSchema.shape, proofId: idSchema }),
  async (transaction, { proofId, amountIdr }, staff) => {
    const proof = await transaction.requireRecord("paymentProofs", proofId);
    if (proof.status === "accepted" && proof.acceptedIdr === amountIdr) {
      return { paymentId: proof.paymentId };
    }
    assertProofPending(proof);

    const { memberId, billIds, note } = proof;
    const paymentId = transaction.getCollection("payments").doc().id;
    const payment = { id: paymentId, method: "transfer", amountIdr, billIds, note, staff };
    await updateLedger(transaction, { memberId }, (ledger) => {
      const account = removePendingProof(ledger.account, proofId);
      return addNumberedPayment(transaction, { ...ledger, account }, payment);
    });
    saveProofStatus(transaction, proof, {
      status: "accepted",
      paymentId,
      acceptedIdr: amountIdr,
      staff,
    });
    return { paymentId };
  },
);
