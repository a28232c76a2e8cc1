import { communityRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { requireBusinessAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { defineOwnerOperation } from "./support/operations.js";
import { closeProof } from "./support/proofs.js";

export const withdrawPaymentProof = defineOwnerOperation(
  communityRequestSchema.extend({ proofId: idSchema }),
  ({ communityId, proofId }, { staff }) =>
    runCommunityTransaction(communityId, async (transaction) => {
      const account = await requireBusinessAccount(transaction, staff.businessId);
      const proof = await transaction.requireRecord("paymentProofs", proofId);
      if (proof.memberId !== account.id) {
        throw new DomainError(
          "access/denied",
          `proof ${proofId} does not belong to member ${account.id}`,
        );
      }
      await closeProof(transaction, proof, { status: "withdrawn", staff });
    }),
);
