import { FieldValue } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import {
  createAnnouncement,
  toLatestAnnouncement,
} from "../../../domain/community/announcement.js";
import {
  announcementRequestSchema,
  announcementSchema,
} from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { readRecipientIds, updateMemberships } from "./support/announcements.js";
import { defineAdminOperation } from "./support/operations.js";

/** An edit may keep the time of a meeting that has taken place. */
function assertMeetingTime(meeting, savedMeeting, now) {
  if (meeting.startsAt <= now && !isDeepStrictEqual(meeting.startsAt, savedMeeting?.startsAt)) {
    throw new DomainError(
      "community/past-meeting",
      `startsAt ${meeting.startsAt.toISOString()} is in the past`,
    );
  }
}

async function notifyMembers(transaction, announcement, staff) {
  const businessIds = (await readRecipientIds(transaction)).filter((id) => id !== staff.businessId);
  updateMemberships(transaction, businessIds, {
    communityName: transaction.community.name,
    unreadAnnouncementIds: FieldValue.arrayUnion(announcement.id),
    latestAnnouncement: toLatestAnnouncement(announcement, transaction.now),
  });
}

/** Publishes or edits an announcement. An edit notifies members only when it changes the meeting. */
export const saveAnnouncement = defineAdminOperation(
  announcementSchema.safeExtend(announcementRequestSchema.shape),
  async (transaction, { announcementId, isMeeting, startsAt, location, ...input }, staff) => {
    const { now } = transaction;
    const savedAnnouncement = await transaction.readRecord("announcements", announcementId);
    const meeting = isMeeting ? { startsAt: new Date(startsAt), location } : null;
    if (meeting) assertMeetingTime(meeting, savedAnnouncement?.meeting, now);

    const fields = { ...input, id: announcementId, meeting };
    const announcement = savedAnnouncement
      ? { ...savedAnnouncement, ...fields, editedByName: staff.name }
      : createAnnouncement(fields, { staffName: staff.name, createdAt: now });
    if (!savedAnnouncement || !isDeepStrictEqual(meeting, savedAnnouncement.meeting)) {
      await notifyMembers(transaction, announcement, staff);
    }
    transaction.saveRecord("announcements", savedAnnouncement, announcement);
  },
);
