import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";

/** Points an admin to waiting applicants, or to ways to add members while they are the only one. */
export default function MemberNotice({ overview: { pendingMemberCount, activeMemberCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community } = useCommunity();

  if (pendingMemberCount > 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="person-add-outline" tone="warning" />}
          title={t("community.home.applicants", { count: pendingMemberCount })}
          onPress={() => navigation.navigate("CommunityMemberList", { filter: "pending" })}
        />
      </ListCard>
    );
  }
  if (activeMemberCount > 1) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="qr-code-outline" />}
        title={t("community.home.inviteFirst")}
        subtitle={t("community.home.inviteFirstHint")}
        onPress={() => navigation.navigate("CommunityInvite")}
      />
      <ListRow
        leading={<IconTile icon="cloud-upload-outline" tone="success" />}
        title={t("imports.kinds.members.open")}
        subtitle={t("imports.kinds.members.headline")}
        onPress={() =>
          navigation.navigate("Import", { kind: "members", communityId: community.id })
        }
      />
    </ListCard>
  );
}
