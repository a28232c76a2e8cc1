import { DomainError } from "../../../domain/DomainError.js";
import { chatChannelSchema } from "../../../domain/messages/chatChannel.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { writeCredential } from "../shared/credentials.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { CREDENTIAL_NAME, getChannelReference, readTemplates } from "./channel.js";
import { isInvalidParameterError, requestCloudApi } from "./cloudApi.js";
import { registerTemplates } from "./cloudTemplates.js";

/** Checks the token and both ids in one request. */
async function fetchPhoneNumber(credential) {
  const { accountId, phoneNumberId } = credential;
  const path = `${accountId}/phone_numbers`;
  const { data } = await requestCloudApi(credential, path).catch((error) => {
    if (!isInvalidParameterError(error)) throw error;
    throw new DomainError("chat/unknown-account", `the token cannot read accountId ${accountId}`);
  });
  const phoneNumber = data.find(({ id }) => id === phoneNumberId);
  if (!phoneNumber) {
    throw new DomainError(
      "chat/unknown-phone-number",
      `accountId ${accountId} has no phoneNumberId ${phoneNumberId}`,
    );
  }
  return phoneNumber;
}

export const connectChatChannel = defineOperation(
  { schema: chatChannelSchema, roles: OWNER_ROLES },
  async (credential, { staff: { businessId } }) => {
    const phoneNumber = await fetchPhoneNumber(credential);
    const reviews = await registerTemplates(credential, await readTemplates(businessId));

    const batch = firestore.batch();
    writeCredential(batch, businessId, CREDENTIAL_NAME, credential);
    batch.set(getChannelReference(businessId), {
      displayPhone: phoneNumber.display_phone_number,
      reviews,
    });
    batch.update(getBusinessReference(businessId), { hasChatChannel: true });
    await batch.commit();
  },
);
