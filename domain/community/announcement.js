// An announcement whose `meeting` is `{ startsAt, location }` takes one response from each member.

/** The fields of a membership that drive the unread badge and the in-app banner. */
export const EMPTY_ANNOUNCEMENT_STATE = { unreadAnnouncementIds: [], latestAnnouncement: null };

export function createAnnouncement(fields, { staffName, createdAt }) {
  return {
    ...fields,
    attendingCount: 0,
    declinedCount: 0,
    staffName,
    createdAt,
    editedByName: null,
  };
}

/** Returns what the in-app banner shows about `announcement`. */
export function toLatestAnnouncement({ title, meeting }, publishedAt) {
  return { title, isMeeting: meeting !== null, publishedAt };
}

export function acceptsResponses({ meeting }, now) {
  return meeting !== null && meeting.startsAt > now;
}

export function createMeetingResponse(account, { announcementId, isAttending, staffName }) {
  return {
    id: getMeetingResponseId(announcementId, account.id),
    announcementId,
    memberId: account.id,
    memberName: account.name,
    isAttending,
    staffName,
  };
}

export function getMeetingResponseId(announcementId, memberId) {
  return `${announcementId}_${memberId}`;
}

/** Returns the counts of an announcement that has `responses`. */
export function countResponses(responses) {
  const attendingCount = responses.filter((response) => response.isAttending).length;
  return { attendingCount, declinedCount: responses.length - attendingCount };
}
