import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import RecordScreen from "../../components/RecordScreen.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { useCommunity } from "../../hooks/community/useCommunity.js";
import {
  useMembershipCommunity,
  useSelectedMembership,
} from "../../hooks/community/useMemberships.js";
import { combineResults } from "../../hooks/useLiveData.js";
import CommunityProvider from "./CommunityProvider.js";

function RestrictedScreen() {
  const { t } = useTranslation();

  return (
    <ScreenContainer title={t("tabs.Community")}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t("community.restricted.title")}
        hint={t("community.restricted.hint")}
      />
    </ScreenContainer>
  );
}

function AudienceGuard({ audience, children }) {
  const { isAdmin, isActiveMember } = useCommunity();
  const isAllowed = { admitted: true, active: isActiveMember, admin: isAdmin }[audience];
  return isAllowed ? children : <RestrictedScreen />;
}

/**
 * Gives `Screen` the selected community, for as long as the user belongs to `audience`: "admitted"
 * (current and former members), "active" or "admin".
 */
export function withCommunity(Screen, audience) {
  return function CommunityRoute(props) {
    const { t } = useTranslation();
    const membershipResult = useSelectedMembership();
    const result = combineResults({
      membership: membershipResult,
      community: useMembershipCommunity(membershipResult.data),
    });

    if (result.data && !result.data.community) return <RestrictedScreen />;
    return (
      <RecordScreen title={t("tabs.Community")} result={result}>
        {({ community, membership }) => (
          <CommunityProvider community={community} membership={membership}>
            <AudienceGuard audience={audience}>
              <Screen {...props} />
            </AudienceGuard>
          </CommunityProvider>
        )}
      </RecordScreen>
    );
  };
}
