import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";

/** Points an admin to waiting applicants, or to the invitation while they are the only member. */
export default function MemberNotice({ overview: { pendingMemberCount, activeMemberCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
    </ListCard>
  );
}
