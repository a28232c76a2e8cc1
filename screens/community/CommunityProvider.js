import { useMemo } from "react";
import { getBusinessDate, getBusinessMonth } from "../../domain/businessDate.js";
import { getAdminRole } from "../../domain/community/roles.js";
import { CommunityContext } from "../../hooks/community/useCommunity.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";

export default function CommunityProvider({ community, membership, children }) {
  const { business } = useSession();
  const now = useNow();
  const today = getBusinessDate(now, community.timeZone);
  const currentPeriod = getBusinessMonth(now, community.timeZone);
  const adminRole = getAdminRole(community, business.id);
  const value = useMemo(
    () => ({
      community,
      membership,
      adminRole,
      isAdmin: adminRole !== null,
      isManager: adminRole === "manager",
      isActiveMember: membership.status === "active",
      today,
      currentPeriod,
    }),
    [community, membership, adminRole, today, currentPeriod],
  );

  return <CommunityContext value={value}>{children}</CommunityContext>;
}
