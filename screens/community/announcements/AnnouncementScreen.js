import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { acceptsResponses } from "../../../domain/community/announcement.js";
import { createAnnouncementMessage } from "../../../domain/community/messages.js";
import { useAnnouncement, useMarkAsRead } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSharing } from "../../../hooks/useSharing.js";
import AnnouncementCard from "./AnnouncementCard.js";
import AnnouncementMenu from "./AnnouncementMenu.js";
import MeetingResponseList from "./MeetingResponseList.js";
import OwnResponseFooter from "./OwnResponseFooter.js";

export default function AnnouncementScreen({ route }) {
  const { t } = useTranslation();
  const { community, isAdmin } = useCommunity();
  const { openWhatsApp } = useSharing();
  const now = useNow();
  const { announcementId } = route.params;
  const result = useAnnouncement(announcementId);
  const title = result.data?.meeting
    ? t("community.meetings.title")
    : t("community.announcements.detailTitle");
  useMarkAsRead(announcementId);

  function renderHeaderActions(announcement) {
    return (
      <>
        <IconButton
          icon="logo-whatsapp"
          label={t("community.announcements.share")}
          onPress={() => openWhatsApp({ text: createAnnouncementMessage(community, announcement) })}
        />
        {isAdmin && <AnnouncementMenu announcement={announcement} />}
      </>
    );
  }

  return (
    <RecordScreen title={title} result={result}>
      {(announcement) => (
        <ScreenContainer
          title={title}
          isScrollable={!announcement.meeting}
          headerActions={renderHeaderActions(announcement)}
          footer={
            acceptsResponses(announcement, now) && (
              <OwnResponseFooter announcementId={announcementId} />
            )
          }
        >
          {announcement.meeting ? (
            <MeetingResponseList
              announcement={announcement}
              header={<AnnouncementCard announcement={announcement} />}
            />
          ) : (
            <AnnouncementCard announcement={announcement} />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
