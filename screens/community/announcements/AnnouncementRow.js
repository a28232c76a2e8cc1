import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Illustration from "../../../components/Illustration.js";
import ListRow from "../../../components/ListRow.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function AnnouncementRow({ announcement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership } = useCommunity();
  const { formatDate, formatRelativeDay } = useCommunityFormatters();
  const { id: announcementId, title, meeting, isPinned, attendingCount, createdAt } = announcement;
  const details = meeting
    ? [
        formatDate(meeting.startsAt, "weekdayDateTime"),
        t("community.meetings.attendingCount", { number: attendingCount }),
      ]
    : [formatRelativeDay(createdAt), announcement.staffName];
  const isUnread = membership.unreadAnnouncementIds.includes(announcementId);

  return (
    <ListRow
      leading={<Illustration name={meeting ? "calendar" : "megaphone"} />}
      title={title}
      subtitle={joinDetails([isPinned && t("community.announcements.pinned"), ...details])}
      trailing={
        isUnread && <StatusBadge tone="primary" label={t("community.announcements.unread")} />
      }
      onPress={() => navigation.navigate("CommunityAnnouncement", { announcementId })}
    />
  );
}
