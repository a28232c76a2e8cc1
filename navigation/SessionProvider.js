import { useMemo } from "react";
import { CURRENT_FORMAT, getStoredFormat } from "../domain/migration/storedFormat.js";
import { useUserCaching } from "../hooks/account/useCachedUser.js";
import { useBusinessRecords } from "../hooks/account/useSessionRecords.js";
import { ClientContext, useClient } from "../hooks/useClient.js";
import { useClockSynchronization } from "../hooks/useClockSynchronization.js";
import { useHeartbeat } from "../hooks/useHeartbeat.js";
import { SessionContext } from "../hooks/useSession.js";
import { useSessionStore } from "../hooks/useSessionStore.js";
import { useStableValue } from "../hooks/useStableValue.js";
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

/** Provides the session, and adds the record of the query result `ownStaff` to the client. */
export default function SessionProvider({ user, ownStaff, children }) {
  // A new client restarts every listener, which the server's equal copy of the record must not do.
  const staff = useStableValue(ownStaff.data);
  const businessClient = useClient();
  const client = useMemo(() => ({ ...businessClient, staff }), [businessClient, staff]);
  const records = useBusinessRecords();
  const pickedBranchId = useSessionStore((state) => state.selectedBranchId);
  const { business, branches } = records.data ?? {};
  const isRefreshing = ownStaff.isRefreshing || records.isRefreshing;
  const session = useMemo(() => {
    if (!staff || !business) return null;
    return { ...createSession({ user, staff, business, branches, pickedBranchId }), isRefreshing };
  }, [user, staff, business, branches, pickedBranchId, isRefreshing]);
  useUserCaching(user);
  useClockSynchronization();
  useHeartbeat();

  if (!staff) return <StartupScreen result={ownStaff} />;
  if (!session) return <StartupScreen result={records} />;
  if (getStoredFormat(business) < CURRENT_FORMAT) return <MigrationPendingScreen />;
  if (getStoredFormat(business) > CURRENT_FORMAT) return <UpdateRequiredScreen />;
  return (
    <ClientContext value={client}>
      <SessionContext value={session}>{children}</SessionContext>
    </ClientContext>
  );
}
