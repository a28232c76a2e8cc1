import { useMemo } from "react";
import { getBusinessDate, getBusinessMonth } from "../../domain/businessDate.js";
import { isManagedBy } from "../../domain/community/community.js";
import { CommunityContext } from "../../hooks/community/useCommunity.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

export default function CommunityProvider({ community, membership, children }) {
  const { business } = useSession();
  const now = useNow();
  const today = getBusinessDate(now, community.timeZone);
  const currentPeriod = getBusinessMonth(now, community.timeZone);
  const value = useMemo(
    () => ({
      community,
      membership,
      isManager: isManagedBy(community, business.id),
      isActiveMember: membership.status === "active",
      today,
      currentPeriod,
    }),
    [community, membership, business.id, today, currentPeriod],
  );

  return <CommunityContext value={value}>{children}</CommunityContext>;
}
