import { z } from "zod";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { requireChannelCredential, updateTemplateReviews } from "./channel.js";

export const syncChatTemplates = defineOperation(
  { schema: z.object({}), roles: OWNER_ROLES },
  async (_, { staff: { businessId } }) => {
    await updateTemplateReviews(businessId, await requireChannelCredential(businessId));
  },
);
