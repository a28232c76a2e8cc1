import { FieldValue } from "firebase-admin/firestore";
import { announcementRequestSchema } from "../../../domain/community/schemas.js";
import { readRecipientIds, updateMemberships } from "./support/announcements.js";
import { defineAdminOperation } from "./support/operations.js";

export const deleteAnnouncement = defineAdminOperation(
  announcementRequestSchema,
  async (transaction, { announcementId }) => {
    const [businessIds, responses] = await Promise.all([
      readRecipientIds(transaction),
      transaction.findRecords("meetingResponses", "announcementId", announcementId),
    ]);
    transaction.deleteRecord("announcements", announcementId);
    for (const { id } of responses) transaction.deleteRecord("meetingResponses", id);
    updateMemberships(transaction, businessIds, {
      unreadAnnouncementIds: FieldValue.arrayRemove(announcementId),
    });
  },
);
