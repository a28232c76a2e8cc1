import { createContext, useContext } from "react";

export const CommunityContext = createContext(null);

/**
 * Returns the selected community's `{ community, membership, adminRole, isAdmin, isManager,
 * isActiveMember, today, currentPeriod }`. The dates are in the community's time zone.
 */
export function useCommunity() {
  return useContext(CommunityContext);
}
