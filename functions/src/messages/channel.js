import { DomainError } from "../../../domain/DomainError.js";
import { resolveTemplates } from "../../../domain/messages/message.js";
import { readCredential } from "../shared/credentials.js";
import { getBusinessReference } from "../shared/firebase.js";
import { registerTemplates } from "./cloudTemplates.js";

export const CREDENTIAL_NAME = "whatsApp";

export function getChannelReference(businessId) {
  return getBusinessReference(businessId).collection("settings").doc("chatChannel");
}

export async function requireChannelCredential(businessId) {
  const credential = await readCredential(businessId, CREDENTIAL_NAME);
  if (!credential) {
    throw new DomainError("chat/not-connected", `business ${businessId} has no chat channel`);
  }
  return credential;
}

export async function readTemplates(businessId) {
  const reference = getBusinessReference(businessId).collection("settings").doc("messages");
  return resolveTemplates((await reference.get()).data());
}

/** Submits changed templates for review, and refreshes the status of each one. */
export async function updateTemplateReviews(businessId, credential) {
  const reviews = await registerTemplates(credential, await readTemplates(businessId));
  await getChannelReference(businessId).update({ reviews });
}
