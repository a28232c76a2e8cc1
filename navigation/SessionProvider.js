import { useMemo } from "react";
import { CURRENT_FORMAT, getStoredFormat } from "../domain/migration/storedFormat.js";
import { useBusinessRecords } from "../hooks/account/useSessionRecords.js";
import { useClient } from "../hooks/useClient.js";
import { SessionContext } from "../hooks/useSession.js";
import { useSessionStore } from "../hooks/useSessionStore.js";
import StartupScreen from "../screens/account/startup/StartupScreen.js";
import MigrationPendingScreen from "../screens/migration/MigrationPendingScreen.js";
import UpdateRequiredScreen from "../screens/migration/UpdateRequiredScreen.js";

function createSession({ user, staff, business, branches, pickedBranchId }) {
  const getBranch = (branchId) => branches.find((branch) => branch.id === branchId);
  const canPickBranch = staff.role === "owner" && branches.length > 1;
  // `pickedBranchId` can belong to a business that the user has left.
  const selectedBranchId = canPickBranch ? (getBranch(pickedBranchId)?.id ?? null) : staff.branchId;
  const activeBranch = getBranch(selectedBranchId) ?? getBranch(staff.branchId);
  return { user, staff, business, branches, selectedBranchId, activeBranch, getBranch };
}

export default function SessionProvider({ user, children }) {
  const { staff } = useClient();
  const records = useBusinessRecords();
  const pickedBranchId = useSessionStore((state) => state.selectedBranchId);
  const { business, branches } = records.data ?? {};
  const session = useMemo(
    () => business && createSession({ user, staff, business, branches, pickedBranchId }),
    [user, staff, business, branches, pickedBranchId],
  );

  if (!session) return <StartupScreen result={records} />;
  if (getStoredFormat(business) < CURRENT_FORMAT) return <MigrationPendingScreen />;
  if (getStoredFormat(business) > CURRENT_FORMAT) return <UpdateRequiredScreen />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
