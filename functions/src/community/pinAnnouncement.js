import { z } from "zod";
import { announcementRequestSchema } from "../../../domain/community/schemas.js";
import { defineAdminOperation } from "./support/operations.js";

export const pinAnnouncement = defineAdminOperation(
  announcementRequestSchema.extend({ isPinned: z.boolean() }),
  async (transaction, { announcementId, isPinned }) => {
    const announcement = await transaction.requireRecord("announcements", announcementId);
    transaction.saveRecord("announcements", announcement, { ...announcement, isPinned });
  },
);
