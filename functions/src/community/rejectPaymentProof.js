import { assertProofPending, removePendingProof } from "../../../domain/community/paymentProof.js";
import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { saveAccount } from "./support/accounts.js";
import { defineManagerOperation } from "./support/operations.js";

export const rejectPaymentProof = defineManagerOperation(
  communityRequestSchema.extend({ proofId: idSchema, reason: reasonSchema }),
  async (transaction, { proofId, reason }) => {
    const proof = await transaction.requireRecord("paymentProofs", proofId);
    if (proof.status === "rejected") return;
    assertProofPending(proof);

    const account = await transaction.requireRecord("memberAccounts", proof.memberId);
    const review = { status: "rejected", rejectionReason: reason, reviewedAt: transaction.now };
    transaction.saveRecord("paymentProofs", proof, { ...proof, ...review });
    saveAccount(transaction, account, removePendingProof(account, proofId));
  },
);
