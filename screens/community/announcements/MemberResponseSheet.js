import { useTranslation } from "react-i18next";
import OfflineBanner from "../../../components/OfflineBanner.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { showToast } from "../../../hooks/useToastStore.js";
import ResponseButtons from "./ResponseButtons.js";

/** Lets an admin respond for a member, such as one who does not use the app. */
export default function MemberResponseSheet({ announcementId, memberId, memberName, onClose }) {
  const { t } = useTranslation();

  function confirmResponse() {
    showToast(t("community.meetings.responseSaved", { name: memberName }));
    onClose();
  }

  return (
    <Sheet
      title={memberName}
      footer={
        <ResponseButtons
          announcementId={announcementId}
          memberId={memberId}
          onSaved={confirmResponse}
        />
      }
      onClose={onClose}
    >
      <OfflineBanner />
      <Text tone="secondary">{t("community.meetings.memberQuestion")}</Text>
    </Sheet>
  );
}
