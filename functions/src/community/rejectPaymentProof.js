import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { defineAdminOperation } from "./support/operations.js";
import { closeProof } from "./support/proofs.js";

export const rejectPaymentProof = defineAdminOperation(
  communityRequestSchema.extend({ proofId: idSchema, reason: reasonSchema }),
  async (transaction, { proofId, reason }, staff) => {
    const proof = await transaction.requireRecord("paymentProofs", proofId);
    await closeProof(transaction, proof, { status: "rejected", reason, staff });
  },
);
