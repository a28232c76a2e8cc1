import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import ListCard from "../../../components/ListCard.js";
import QueryView from "../../../components/QueryView.js";
import Sheet from "../../../components/Sheet.js";
import { usePendingItemCounts } from "../../../hooks/community/useCommunityBadgeCount.js";
import { selectCommunity, useMemberships } from "../../../hooks/community/useMemberships.js";
import MembershipRow from "./MembershipRow.js";

const ENTRY_ACTIONS = [
  { routeName: "CommunityJoin", icon: "qr-code-outline", labelKey: "community.join.open" },
  { routeName: "CommunityCreate", icon: "add", labelKey: "community.form.create" },
];

export default function SwitcherSheet({ selectedId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useMemberships();
  const pendingItemCounts = usePendingItemCounts();

  function switchCommunity(communityId) {
    onClose();
    selectCommunity(communityId);
  }

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      title={t("community.switcher.title")}
      onClose={onClose}
      footer={ENTRY_ACTIONS.map(({ routeName, icon, labelKey }) => (
        <Button
          key={routeName}
          variant="tonal"
          icon={icon}
          label={t(labelKey)}
          onPress={() => openRoute(routeName)}
        />
      ))}
    >
      <QueryView result={result} skeletonHeights={[72]}>
        {(memberships) => (
          <ListCard>
            {memberships.map((membership) => (
              <MembershipRow
                key={membership.id}
                membership={membership}
                pendingItemCount={pendingItemCounts.get(membership.id)}
                isSelected={membership.id === selectedId}
                onPress={() => switchCommunity(membership.id)}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}
