import { useEffect } from "react";
import { markAnnouncementsRead } from "../../data/community/commands.js";
import {
  queryAnnouncements,
  queryMeetingResponses,
  queryTopAnnouncements,
} from "../../data/community/queries.js";
import { isUnexpectedError } from "../../domain/account/errorReport.js";
import { getMeetingResponseId } from "../../domain/community/announcement.js";
import { useClient } from "../useClient.js";
import { useErrorReporter } from "../useErrorReporter.js";
import { useIsOnline } from "../useIsOnline.js";
import { useLiveQuery, usePaginatedQuery } from "../useLiveData.js";
import { useCommunity } from "./useCommunity.js";
import { useCommunityRecord } from "./useCommunityRecords.js";

function useCommunityId() {
  return useCommunity().community.id;
}

/** Pinned announcements come first, and then the newest. */
export function useAnnouncements() {
  return usePaginatedQuery("announcements", queryAnnouncements, { communityId: useCommunityId() });
}

/** Disabled for a former member, who cannot read announcements. */
export function useTopAnnouncements() {
  const { community, isActiveMember } = useCommunity();
  return useLiveQuery(
    "topAnnouncements",
    queryTopAnnouncements,
    isActiveMember ? { communityId: community.id } : null,
  );
}

export function useAnnouncement(announcementId) {
  return useCommunityRecord("announcements", announcementId);
}

export function useOwnMeetingResponse(announcementId) {
  const { memberId } = useCommunity().membership;
  return useCommunityRecord("meetingResponses", getMeetingResponseId(announcementId, memberId));
}

export function useMeetingResponses(announcementId, isAttending) {
  const params = { communityId: useCommunityId(), announcementId, isAttending };
  return usePaginatedQuery("meetingResponses", queryMeetingResponses, params);
}

/** Marks the announcement as read. After a failure it stays unread until it is opened again. */
export function useMarkAsRead(announcementId) {
  const client = useClient();
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();
  const communityId = useCommunityId();
  const isUnread = useCommunity().membership.unreadAnnouncementIds.includes(announcementId);

  useEffect(() => {
    if (!isUnread || !isOnline) return;
    markAnnouncementsRead(client, { communityId, announcementIds: [announcementId] }).catch(
      (error) => {
        if (isUnexpectedError(error))
          reportError(error, { source: "mutation", sourceName: "markAnnouncementsRead" });
      },
    );
  }, [client, communityId, announcementId, isUnread, isOnline, reportError]);
}
