import {
  assertProofPending,
  removePendingProof,
  updateProofStatus,
} from "../../../../domain/community/paymentProof.js";
import { createStaffStamp } from "../../../../domain/stamp.js";
import { saveAccount } from "./accounts.js";

/** Saves `changes`, which hold the proof's new `status`, in the name of `staff`. */
export function saveProofStatus(transaction, proof, { staff, ...changes }) {
  transaction.saveRecord(
    "paymentProofs",
    proof,
    updateProofStatus(proof, changes, createStaffStamp(staff, transaction.now)),
  );
}

/** Takes `proof` out of review without a payment. Does nothing when it has `changes.status`. */
export async function closeProof(transaction, proof, changes) {
  if (proof.status === changes.status) return;
  assertProofPending(proof);
  const account = await transaction.requireRecord("memberAccounts", proof.memberId);
  saveProofStatus(transaction, proof, changes);
  saveAccount(transaction, account, removePendingProof(account, proof.id));
}
