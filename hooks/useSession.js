import { createContext, useContext } from "react";

export const SessionContext = createContext(null);

/**
 * Returns `{ user, staff, business, branches, selectedBranchId, activeBranch, getBranch }`.
 * `selectedBranchId` filters lists, and is null when an owner views all branches. `activeBranch`
 * receives new records: the selected branch, or else the staff member's own. `isRefreshing` is true
 * just after launch, while these records are still the offline copy.
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useHasRole(roles) {
  return roles.includes(useSession().staff.role);
}
