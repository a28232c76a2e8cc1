import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";
import { assertVerifiedEmail } from "../../domain/account/emailVerification.js";
import { DomainError } from "../../domain/DomainError.js";
import { callOperation } from "../callOperation.js";

// Which one Firebase sends depends on the project's email enumeration protection.
const CREDENTIAL_ERROR_CODES = [
  "auth/invalid-credential",
  "auth/user-not-found",
  "auth/wrong-password",
];

function rethrowCredentialError(error, code) {
  throw CREDENTIAL_ERROR_CODES.includes(error.code) ? new DomainError(code, error.message) : error;
}

function verifyPassword({ auth: { currentUser } }, password, email = currentUser.email) {
  const credential = EmailAuthProvider.credential(email, password);
  return reauthenticateWithCredential(currentUser, credential).catch((error) =>
    rethrowCredentialError(error, "account/wrong-password"),
  );
}

export function signInUser(client, { email, password }) {
  return signInWithEmailAndPassword(client.auth, email, password).catch((error) =>
    rethrowCredentialError(error, "account/wrong-credentials"),
  );
}

export function signOutUser(client) {
  return signOut(client.auth);
}

export function registerUser(client, { email, password }) {
  return createUserWithEmailAndPassword(client.auth, email, password);
}

/** Succeeds for an unknown `email` too, so that the form does not reveal who has an account. */
export async function sendPasswordReset(client, { email, language }) {
  client.auth.languageCode = language;
  try {
    await sendPasswordResetEmail(client.auth, email);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}

export function sendVerificationEmail(client, { language }) {
  client.auth.languageCode = language;
  return sendEmailVerification(client.auth.currentUser);
}

/** Refreshes the ID token, and throws unless the user has opened the verification link. */
export async function confirmEmailVerification({ auth: { currentUser } }) {
  await currentUser.reload();
  assertVerifiedEmail((await currentUser.getIdTokenResult(true)).claims);
}

export async function correctEmail(client, { email, password }) {
  await verifyPassword(client, password).catch((error) => {
    if (error.code !== "account/wrong-password") throw error;
    // After a lost response, the account already has the new `email`.
    return verifyPassword(client, password, email);
  });
  await callOperation(client, "account", "correctEmail", { email });
  // A change of email revokes the refresh token.
  await verifyPassword(client, password, email);
}

export function endRevokedSignIns(client) {
  return callOperation(client, "account", "endRevokedSignIns");
}

export function endOtherSignIns(client) {
  return callOperation(client, "account", "endOtherSignIns");
}

export async function changePassword(client, { password, newPassword }) {
  await verifyPassword(client, password);
  // First, so that a failure leaves the form's `password` valid for a retry.
  await endOtherSignIns(client);
  await updatePassword(client.auth.currentUser, newPassword);
}

/** `businessName` is the only owner's typed consent to erase the business, and otherwise null. */
export async function deleteAccount(client, { password, businessName }) {
  await verifyPassword(client, password);
  await callOperation(client, "account", "deleteAccount", { businessName });
  await signOutUser(client);
}
