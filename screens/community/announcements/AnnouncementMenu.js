import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../../components/ActionSheet.js";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import IconButton from "../../../components/IconButton.js";
import { deleteAnnouncement, pinAnnouncement } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";

export default function AnnouncementMenu({
  announcement: { id: announcementId, title, isPinned, meeting },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const pinMutation = useCommunityMutation(pinAnnouncement, { onError: useErrorToast() });
  const deleteMutation = useCommunityMutation(deleteAnnouncement, {
    successMessage: t("community.announcements.deleted"),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const actions = [
    {
      label: t("community.announcements.edit"),
      icon: "create-outline",
      onPress: () => navigation.navigate("CommunityAnnouncementForm", { announcementId }),
    },
    {
      label: isPinned ? t("community.announcements.unpin") : t("community.announcements.pin"),
      icon: "pin-outline",
      tone: "warning",
      onPress: () => pinMutation.run({ announcementId, isPinned: !isPinned }),
    },
    {
      label: t("community.announcements.delete"),
      icon: "trash-outline",
      tone: "danger",
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("community.announcements.manage")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t("community.announcements.deleteTitle")}
          message={t("community.announcements.deleteMessage", { title })}
          confirmLabel={t("community.announcements.delete")}
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.run({ announcementId })}
          onClose={() => setIsDeleting(false)}
        >
          {meeting && <Banner tone="warning" message={t("community.meetings.deleteNotice")} />}
        </ConfirmSheet>
      )}
    </>
  );
}
