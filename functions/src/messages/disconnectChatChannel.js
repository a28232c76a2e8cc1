import { z } from "zod";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { getCredentialReference } from "../shared/credentials.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";
import { CREDENTIAL_NAME, getChannelReference } from "./channel.js";

export const disconnectChatChannel = defineOperation(
  { schema: z.object({}), roles: OWNER_ROLES },
  async (_, { staff: { businessId } }) => {
    const batch = firestore.batch();
    batch.delete(getCredentialReference(businessId, CREDENTIAL_NAME));
    batch.delete(getChannelReference(businessId));
    batch.update(getBusinessReference(businessId), { hasChatChannel: false });
    await batch.commit();
  },
);
