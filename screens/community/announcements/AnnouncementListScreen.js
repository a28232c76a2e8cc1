import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import IconButton from "../../../components/IconButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { markAnnouncementsRead } from "../../../data/community/commands.js";
import { useAnnouncements } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import AnnouncementRow from "./AnnouncementRow.js";

export default function AnnouncementListScreen({ navigation }) {
  const { t } = useTranslation();
  const { membership, isAdmin } = useCommunity();
  const announcements = useAnnouncements();
  const mutation = useCommunityMutation(markAnnouncementsRead, { onError: useErrorToast() });
  const announcementIds = membership.unreadAnnouncementIds;

  return (
    <ScreenContainer
      title={t("community.announcements.title")}
      isScrollable={false}
      headerActions={
        announcementIds.length > 0 && (
          <IconButton
            icon="checkmark-done-outline"
            label={t("community.announcements.markAllRead")}
            disabled={mutation.isPending || mutation.isDisabled}
            onPress={() => mutation.run({ announcementIds })}
          />
        )
      }
      footer={
        isAdmin && (
          <Button
            icon="add"
            label={t("community.announcements.create")}
            onPress={() => navigation.navigate("CommunityAnnouncementForm")}
          />
        )
      }
    >
      <GroupedList
        result={announcements}
        emptyState={
          <EmptyState
            illustration="megaphone"
            title={t("community.announcements.emptyTitle")}
            hint={t("community.announcements.emptyHint")}
          />
        }
        renderRow={(announcement) => <AnnouncementRow announcement={announcement} />}
      />
    </ScreenContainer>
  );
}
