import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Icon from "../../../components/Icon.js";
import ListRow from "../../../components/ListRow.js";
import { isManagedBy } from "../../../domain/community/community.js";
import { useMembershipCommunity } from "../../../hooks/community/useMemberships.js";
import { useSession } from "../../../hooks/useSession.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function MembershipRow({ membership, pendingItemCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { data: community } = useMembershipCommunity(membership);
  const name = community?.name ?? membership.communityName;
  const standing = community && isManagedBy(community, business.id) ? "manager" : membership.status;

  return (
    <ListRow
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails([
        t(`community.standings.${standing}`),
        pendingItemCount > 0 && t("community.switcher.pendingItems", { number: pendingItemCount }),
      ])}
      trailing={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          tone={isSelected ? "primary" : "secondary"}
          size={24}
        />
      }
      onPress={onPress}
    />
  );
}
