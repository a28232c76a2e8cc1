import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import AnnouncementRow from "../announcements/AnnouncementRow.js";

export default function AnnouncementSection({ announcements }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership, isAdmin } = useCommunity();
  const unreadCount = membership.unreadAnnouncementIds.length;
  const listAction = {
    label:
      unreadCount > 0
        ? t("community.announcements.unreadCount", { number: unreadCount })
        : t("community.announcements.viewAll"),
    onPress: () => navigation.navigate("CommunityAnnouncementList"),
  };
  if (announcements.length === 0 && !isAdmin) return null;

  return (
    <>
      <SectionHeader
        title={t("community.announcements.title")}
        action={announcements.length > 0 && listAction}
      />
      <ListCard>
        {announcements.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
        {isAdmin && (
          <ListRow
            leading={<IconTile icon="create-outline" />}
            title={t("community.announcements.create")}
            subtitle={announcements.length === 0 && t("community.announcements.createHint")}
            onPress={() => navigation.navigate("CommunityAnnouncementForm")}
          />
        )}
      </ListCard>
    </>
  );
}
