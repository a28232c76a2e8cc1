import { DomainError } from "../../../../domain/DomainError.js";
import { generateAccessCode, lookUpAccessCode } from "../../shared/accessCodes.js";
import { firestore } from "../../shared/firebase.js";

function getJoinCodeReference(code) {
  return firestore.doc(`joinCodes/${code}`);
}

/** Returns a new code. With a `memberId`, a business applies with it for a link to that member. */
export function createJoinCode(transaction, memberId = null) {
  const code = generateAccessCode();
  const fields = { communityId: transaction.reference.id, memberId };
  transaction.firestoreTransaction.create(getJoinCodeReference(code), fields);
  return code;
}

export function deleteJoinCode(transaction, code) {
  transaction.firestoreTransaction.delete(getJoinCodeReference(code));
}

/** Returns `{ communityId, memberId }`. An unknown code counts towards the user's rate limit. */
export async function requireJoinCode(userId, code) {
  const joinCode = await lookUpAccessCode(userId, getJoinCodeReference(code));
  if (!joinCode) throw new DomainError("community/code-unknown", `code ${code} does not exist`);
  return joinCode;
}

/** Returns the account that a personal code addresses. Only its redeemer may repeat a used code. */
export async function requireLinkableAccount(transaction, joinCode, businessId) {
  const account = await transaction.readRecord("memberAccounts", joinCode.memberId);
  if (account?.joinCode !== joinCode.id && account?.businessId !== businessId) {
    throw new DomainError("community/code-used", `code ${joinCode.id} has been redeemed`);
  }
  return account;
}
