import { assertCommunityOpen } from "../../../domain/community/community.js";
import { assertAdmitted } from "../../../domain/community/memberAccount.js";
import { addPendingProof, createPaymentProof } from "../../../domain/community/paymentProof.js";
import { communityRequestSchema, paymentProofSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { assertSameInput } from "../../../domain/idempotency.js";
import { writePhoto } from "../shared/photos.js";
import { readBusinessAccount, saveAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { defineOwnerOperation } from "./support/operations.js";

/** Queues a transfer proof of the caller's business for review. A former member may send one. */
export const submitPaymentProof = defineOwnerOperation(
  communityRequestSchema.extend({ ...paymentProofSchema.shape, proofId: idSchema }),
  ({ communityId, proofId, photo, ...input }, { staff }) =>
    runCommunityTransaction(communityId, async (transaction) => {
      const account = await readBusinessAccount(transaction, staff.businessId);
      if (!account) {
        throw new DomainError("access/denied", `businessId ${staff.businessId} has no membership`);
      }
      assertAdmitted(account);
      assertCommunityOpen(transaction.community);
      const savedProof = await transaction.readRecord("paymentProofs", proofId);
      if (savedProof) {
        assertSameInput(savedProof, { amountIdr: input.amountIdr, note: input.note });
        return;
      }

      const reference = transaction.getReference("paymentProofs", proofId);
      const proof = createPaymentProof(account, {
        ...input,
        id: proofId,
        photoPath: writePhoto(transaction.firestoreTransaction, reference, photo),
        createdAt: transaction.now,
      });
      transaction.createRecord("paymentProofs", proof);
      saveAccount(transaction, account, addPendingProof(account, proof));
    }),
);
