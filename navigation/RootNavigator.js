import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { signOutUser } from "../data/account/auth.js";
import { findSignInError } from "../domain/staff/signIn.js";
import { useAuthUser, useToken } from "../hooks/account/useAuthUser.js";
import { useCachedUser } from "../hooks/account/useCachedUser.js";
import { useOwnStaff, useUserRecord } from "../hooks/account/useSessionRecords.js";
import { useStoredDeviceCredential } from "../hooks/staff/useSharedDeviceStore.js";
import { ClientContext, useClient } from "../hooks/useClient.js";
import { setSignOutCode } from "../hooks/useSessionStore.js";
import { hideToast } from "../hooks/useToastStore.js";
import AccessRevokedScreen from "../screens/account/startup/AccessRevokedScreen.js";
import StartupScreen from "../screens/account/startup/StartupScreen.js";
import GuestNavigator from "./GuestNavigator.js";
import IdleGuard from "./IdleGuard.js";
import OrderDraftProvider from "./OrderDraftProvider.js";
import { onboardingRoutes, signedOutRoutes } from "./routes/account.js";
import { sharedDeviceRoutes } from "./routes/staff.js";
import SessionProvider from "./SessionProvider.js";
import StaffNavigator from "./StaffNavigator.js";
import VersionGate from "./VersionGate.js";

function ForcedSignOut({ code }) {
  const client = useClient();

  useEffect(() => {
    setSignOutCode(code);
    hideToast();
    signOutUser(client);
  }, [client, code]);

  return <StartupScreen />;
}

/** SessionProvider mounts while the Staff record loads, so that their records load in parallel. */
function BusinessGate({ user, children }) {
  const token = useToken();
  const ownStaff = useOwnStaff();
  const staff = ownStaff.data;
  const isLoaded = staff !== undefined;
  const signOutCode = isLoaded && !ownStaff.isRefreshing && token && findSignInError(staff, token);

  if (signOutCode) return <ForcedSignOut code={signOutCode} />;
  if (isLoaded && !staff?.active) return <AccessRevokedScreen />;
  return (
    <SessionProvider user={user} ownStaff={ownStaff}>
      {children}
    </SessionProvider>
  );
}

function UserGate({ children }) {
  const userClient = useClient();
  const userRecord = useUserRecord();
  // The token of a PIN sign-in names the business, which saves a round trip.
  const businessId = useToken()?.businessId ?? userRecord.data?.businessId;
  const client = useMemo(() => ({ ...userClient, businessId }), [userClient, businessId]);

  if (businessId) return <ClientContext value={client}>{children}</ClientContext>;
  if (userRecord.data === undefined) return <StartupScreen result={userRecord} />;
  return <GuestNavigator routes={onboardingRoutes} />;
}

function AuthGate({ user, credential, navigationProps }) {
  if (user === undefined || credential === undefined) return <StartupScreen />;
  if (!user && credential) return <GuestNavigator key="shared" routes={sharedDeviceRoutes} />;
  if (!user) return <GuestNavigator key="personal" routes={signedOutRoutes} />;

  return (
    <IdleGuard key={user.uid}>
      <UserGate>
        <BusinessGate user={user}>
          <StaffNavigator navigationProps={navigationProps} />
        </BusinessGate>
      </UserGate>
    </IdleGuard>
  );
}

/** Selects the navigator. Each gate loads one record and adds it to the client. */
export default function RootNavigator({ firebase, navigationProps }) {
  const user = useCachedUser(useAuthUser(firebase.auth));
  const credential = useStoredDeviceCredential(firebase);
  const userId = user?.uid;
  const client = useMemo(() => ({ ...firebase, userId }), [firebase, userId]);
  // Only on a shared device does a draft outlast a sign-out.
  const keepsDrafts = user !== null || credential !== null;

  return (
    <ClientContext value={client}>
      <StatusBar style="dark" />
      <VersionGate>
        <OrderDraftProvider keepsDrafts={keepsDrafts}>
          <AuthGate user={user} credential={credential} navigationProps={navigationProps} />
        </OrderDraftProvider>
      </VersionGate>
    </ClientContext>
  );
}
