// A proof is "pending" until it is "accepted", "rejected" or "withdrawn". An accepted proof becomes
// "voided" with its payment.
import { DomainError } from "../DomainError.js";
import { isBillOpen, planAllocation } from "./bill.js";

const MAX_PENDING_PROOF_COUNT = 5;

/** Returns the member's open bills as they will be once the proofs under review are accepted. */
export function projectOpenBills(account) {
  return account.pendingProofs.reduce((bills, proof) => {
    const { allocations } = planAllocation(proof.amountIdr, bills, proof.billIds);
    return bills
      .map((bill) => {
        const allocation = allocations.find((candidate) => candidate.bill === bill);
        return { ...bill, paidIdr: bill.paidIdr + (allocation?.amountIdr ?? 0) };
      })
      .filter(isBillOpen);
  }, account.openBills);
}

/** Returns a pending proof. Its `billIds` are the bills that its amount would settle. */
export function createPaymentProof(account, { billIds, ...fields }) {
  if (account.pendingProofs.length >= MAX_PENDING_PROOF_COUNT) {
    throw new DomainError(
      "community/too-many-proofs",
      `member ${account.id} has ${account.pendingProofs.length} pending proofs`,
    );
  }
  const { allocations } = planAllocation(fields.amountIdr, projectOpenBills(account), billIds);
  return {
    ...fields,
    memberId: account.id,
    memberName: account.name,
    billIds: allocations.map(({ bill }) => bill.id),
    status: "pending",
    paymentId: null,
    acceptedIdr: null,
    reason: null,
    updatedByName: null,
    updatedAt: fields.createdAt,
  };
}

/** `changes` hold the new `status`, with its `reason`, or its `paymentId` and `acceptedIdr`. */
export function updateProofStatus(proof, changes, { staffName, at }) {
  return { ...proof, ...changes, updatedByName: staffName, updatedAt: at };
}

export function addPendingProof(account, { id, amountIdr, billIds }) {
  return { ...account, pendingProofs: [...account.pendingProofs, { id, amountIdr, billIds }] };
}

export function removePendingProof(account, proofId) {
  return { ...account, pendingProofs: account.pendingProofs.filter(({ id }) => id !== proofId) };
}

export function assertProofPending(proof) {
  if (proof.status !== "pending") {
    throw new DomainError(
      "community/proof-reviewed",
      `proof ${proof.id} has status "${proof.status}"`,
    );
  }
}
