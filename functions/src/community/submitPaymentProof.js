import { assertCommunityOpen } from "../../../domain/community/community.js";
import { assertAdmitted } from "../../../domain/community/memberAccount.js";
import { addPendingProof, createPaymentProof } from "../../../domain/community/paymentProof.js";
import { communityRequestSchema, paymentProofSchema } from "../../../domain/community/schemas.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { writePhoto } from "../shared/photos.js";
import { writeSaveOnce } from "../shared/saves.js";
import { requireBusinessAccount, saveAccount } from "./support/accounts.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { defineOwnerOperation } from "./support/operations.js";

async function writeProof(transaction, { saveId, photo, amountIdr, billIds, note }, staff) {
  const account = await requireBusinessAccount(transaction, staff.businessId);
  assertAdmitted(account);
  assertCommunityOpen(transaction.community);

  const reference = transaction.getReference("paymentProofs", saveId);
  const proof = createPaymentProof(account, {
    id: saveId,
    amountIdr,
    billIds,
    note,
    photoPath: writePhoto(transaction.firestoreTransaction, reference, photo),
    staffName: staff.name,
    createdAt: transaction.now,
  });
  transaction.createRecord("paymentProofs", proof);
  saveAccount(transaction, account, addPendingProof(account, proof));
}

/** Queues a transfer proof of the caller's business for review. A former member may send one. */
export const submitPaymentProof = defineOwnerOperation(
  communityRequestSchema.extend({ ...paymentProofSchema.shape, saveId: idSchema }),
  (input, { staff }) =>
    runCommunityTransaction(input.communityId, (transaction) =>
      writeSaveOnce(
        transaction.firestoreTransaction,
        { staff, operation: "submitPaymentProof", input },
        () => writeProof(transaction, input, staff),
      ),
    ),
);
