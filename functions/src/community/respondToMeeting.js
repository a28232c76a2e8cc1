import { z } from "zod";
import {
  acceptsResponses,
  createMeetingResponse,
  getMeetingResponseId,
} from "../../../domain/community/announcement.js";
import { assertActiveMember } from "../../../domain/community/memberAccount.js";
import { assertAdmin } from "../../../domain/community/roles.js";
import { announcementRequestSchema } from "../../../domain/community/schemas.js";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { updateResponseCounts } from "./support/announcements.js";
import { runCommunityTransaction } from "./support/CommunityTransaction.js";
import { defineOwnerOperation } from "./support/operations.js";

async function writeResponse(transaction, { announcementId, memberId, isAttending }, staff) {
  const account = await transaction.requireRecord("memberAccounts", memberId);
  if (account.businessId !== staff.businessId) assertAdmin(transaction.community, staff.businessId);
  const [announcement, savedResponse] = await Promise.all([
    transaction.requireRecord("announcements", announcementId),
    transaction.readRecord("meetingResponses", getMeetingResponseId(announcementId, memberId)),
  ]);
  // The attendance of a member who has since left can still be withdrawn.
  if (isAttending || !savedResponse) assertActiveMember(account);
  if (!acceptsResponses(announcement, transaction.now)) {
    throw new DomainError(
      "community/meeting-closed",
      `announcement ${announcementId} has no future meeting`,
    );
  }

  const response = createMeetingResponse(account, {
    announcementId,
    isAttending,
    staffName: staff.name,
  });
  transaction.saveRecord("meetingResponses", savedResponse, response);
  updateResponseCounts(transaction, announcementId, {
    removedResponses: savedResponse ? [savedResponse] : [],
    addedResponses: [response],
  });
}

/** Records or changes whether a member will attend. An admin can respond for any member. */
export const respondToMeeting = defineOwnerOperation(
  announcementRequestSchema.extend({ memberId: idSchema, isAttending: z.boolean() }),
  ({ communityId, ...input }, { staff }) =>
    runCommunityTransaction(communityId, (transaction) => writeResponse(transaction, input, staff)),
);
