import { useTranslation } from "react-i18next";
import RecordScreen from "../../../components/RecordScreen.js";
import { useAnnouncement } from "../../../hooks/community/useAnnouncements.js";
import AnnouncementForm from "./AnnouncementForm.js";

function AnnouncementEditor({ announcementId }) {
  const { t } = useTranslation();
  const title = t("community.announcements.edit");

  return (
    <RecordScreen title={title} result={useAnnouncement(announcementId)}>
      {(announcement) => <AnnouncementForm title={title} announcement={announcement} />}
    </RecordScreen>
  );
}

export default function AnnouncementFormScreen({ route }) {
  const { t } = useTranslation();
  const announcementId = route.params?.announcementId;

  if (announcementId) return <AnnouncementEditor announcementId={announcementId} />;
  return <AnnouncementForm title={t("community.announcements.newTitle")} />;
}
