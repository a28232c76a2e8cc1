import { useTranslation } from "react-i18next";
import RadioRow from "../../../components/RadioRow.js";
import { getMembershipState } from "../../../domain/community/memberStanding.js";
import { getAdminRole } from "../../../domain/community/roles.js";
import { useMembershipCommunity } from "../../../hooks/community/useMemberships.js";
import { useSession } from "../../../hooks/useSession.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function MembershipRow({ membership, pendingItemCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { data: community } = useMembershipCommunity(membership);
  const name = community?.name ?? membership.communityName;
  const adminRole = community && getAdminRole(community, business.id);
  const standing = adminRole ?? getMembershipState(membership);
  const description = joinDetails([
    t(`community.standings.${standing}`),
    pendingItemCount > 0 && t("community.switcher.pendingItems", { number: pendingItemCount }),
  ]);

  return (
    <RadioRow
      option={{ label: name, description, icon: "people-outline" }}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
