import { z } from "zod";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { getChannelReference, readTemplates, requireChannelCredential } from "./channel.js";
import { registerTemplates } from "./cloudTemplates.js";

/** Submits edited templates for review, and refreshes the status of each one. */
export const syncChatTemplates = defineOperation(
  { schema: z.object({}), roles: OWNER_ROLES },
  async (_, { staff: { businessId } }) => {
    const credential = await requireChannelCredential(businessId);
    const reviews = await registerTemplates(credential, await readTemplates(businessId));
    await getChannelReference(businessId).update({ reviews });
  },
);
