import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import TextButton from "../../../components/TextButton.js";
import { useOwnMeetingResponse } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import ResponseButtons from "./ResponseButtons.js";

export default function OwnResponseFooter({ announcementId }) {
  const { t } = useTranslation();
  const { memberId } = useCommunity().membership;
  const [isChanging, setIsChanging] = useState(false);
  const { data: response, isLoading } = useOwnMeetingResponse(announcementId);

  if (isLoading) return null;
  if (!response || isChanging) {
    return (
      <ResponseButtons
        announcementId={announcementId}
        memberId={memberId}
        onSaved={() => setIsChanging(false)}
      />
    );
  }
  return (
    <Banner
      tone={response.isAttending ? "success" : "neutral"}
      icon={response.isAttending ? "checkmark-circle-outline" : "close-circle-outline"}
      title={
        response.isAttending
          ? t("community.meetings.ownAttending")
          : t("community.meetings.ownDeclined")
      }
      action={
        <TextButton
          label={t("community.meetings.changeResponse")}
          onPress={() => setIsChanging(true)}
        />
      }
    />
  );
}
