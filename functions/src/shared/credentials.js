// Third-party keys of a business, encrypted with AES-256-GCM. No client can read `credentials`.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import { defineSecret } from "firebase-functions/params";
import { getBusinessReference } from "./firebase.js";

const ALGORITHM = "aes-256-gcm";

/** List this in the `secrets` option of each function that reads or writes a credential. */
export const credentialsKey = defineSecret("CREDENTIALS_KEY");

function deriveKey() {
  return createHash("sha256").update(credentialsKey.value()).digest();
}

export function getCredentialReference(businessId, name) {
  return getBusinessReference(businessId).collection("credentials").doc(name);
}

/** Stores the JSON-serializable `credential` through `writer` (a transaction or batch). */
export function writeCredential(writer, businessId, name, credential) {
  const reference = getCredentialReference(businessId, name);
  const iv = randomBytes(12);
  // The path is authenticated data, so a ciphertext copied to another business fails to decrypt.
  const cipher = createCipheriv(ALGORITHM, deriveKey(), iv).setAAD(Buffer.from(reference.path));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credential)), cipher.final()]);
  writer.set(reference, { iv, ciphertext, authTag: cipher.getAuthTag() });
}

/** Returns the decrypted credential, or null when none is stored. */
export async function readCredential(businessId, name) {
  const reference = getCredentialReference(businessId, name);
  const fields = (await reference.get()).data();
  if (!fields) return null;
  const decipher = createDecipheriv(ALGORITHM, deriveKey(), fields.iv)
    .setAAD(Buffer.from(reference.path))
    .setAuthTag(fields.authTag);
  return JSON.parse(Buffer.concat([decipher.update(fields.ciphertext), decipher.final()]));
}
