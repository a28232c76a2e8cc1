import { useSession } from "./useSession.js";

/** Returns the branches that the branch picker selects: one, or all of them. */
export function useSelectedBranches() {
  const { branches, selectedBranchId, activeBranch } = useSession();
  return selectedBranchId === null ? branches : [activeBranch];
}
